import { Pressable, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** The platform's components for Jest. Map props stay on host views, where tests can read them. */
export const FAKE_COMPONENTS = {
  MapView: jest.fn((props) => <View testID="map-view" {...props} />),
  MapSource: jest.fn((props) => <View testID={`map-source-${props.id}`} {...props} />),
  MapMarker: (props) => <Pressable testID="map-marker" {...props} />,
  SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS} {...props} />,
};
