import { Pressable, View } from "react-native";

/** Renders the markers as buttons. Tests read its props and fire its events through the "map-view" test id. */
export function TestMapView({ markers, ...props }) {
  return (
    <View testID="map-view" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
