import { layoutStyles } from '../ui/Row.js';
import { Screen } from '../ui/Screen.js';
import { PhotoPager } from './components/PhotoPager.js';
import { PinchZoom } from './components/PinchZoom.js';
import { StoredPhoto } from './components/StoredPhoto.js';

/** Route params: `{ post, initialIndex }`. */
export function PhotoViewerScreen({ route }) {
  const { post, initialIndex } = route.params;
  return (
    <Screen title={post.title} isScrollable={false}>
      <PhotoPager
        photoUrls={post.photoUrls}
        initialIndex={initialIndex}
        style={layoutStyles.fill}
        renderPhoto={(index) => (
          <PinchZoom>
            <StoredPhoto post={post} index={index} contentFit="contain" />
          </PinchZoom>
        )}
      />
    </Screen>
  );
}
