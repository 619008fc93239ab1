import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';

// NativeWind ignores className on a library's component until it is registered.
cssInterop(Image, { className: 'style' });
cssInterop(LinearGradient, { className: 'style' });
