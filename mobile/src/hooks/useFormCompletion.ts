import { useNavigation } from '@react-navigation/native';
import { playSuccessHaptic } from '../lib/haptics';
import { showToast } from '../lib/toasts';

/** Returns the function that confirms a saved form and closes its screen, if that is still open. */
export function useFormCompletion(): (successMessage: string) => void {
  const navigation = useNavigation();

  return (successMessage) => {
    playSuccessHaptic();
    showToast('success', successMessage);
    if (navigation.isFocused()) navigation.goBack();
  };
}
