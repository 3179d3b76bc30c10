import {StyleSheet, View} from 'react-native';

/** A book's color in the outline of a cover, shown beside the book's name. */
export default function BookSwatch({color, height = 12}) {
  return (
    <View
      style={[
        styles.swatch,
        {width: height * 0.76, height, backgroundColor: color},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: 1.5,
    borderTopRightRadius: 3.5,
    borderBottomRightRadius: 3.5,
  },
});
