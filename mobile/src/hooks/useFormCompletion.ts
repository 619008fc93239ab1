import { useNavigation } from '@react-navigation/native';
import { showToast } from '../lib/toasts';

/** Returns the function that confirms a saved form and closes its screen, if that is still open. */
export function useFormCompletion(): (successMessage: string) => void {
  const navigation = useNavigation();

  return (successMessage) => {
    showToast('success', successMessage);
    if (navigation.isFocused()) navigation.goBack();
  };
}
