import { View } from 'react-native';

export default function ImageViewing({ HeaderComponent, ...props }) {
  return (
    <View testID="image-viewing" {...props}>
      <HeaderComponent imageIndex={props.imageIndex} />
    </View>
  );
}
