import { createContext, memo, use, useMemo, useState, type Ref } from "react";
import { View, type LayoutRectangle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { space } from "../../shared/theme/metrics";
import { MAGNIFICATION } from "./Magnifier";
import { Photo } from "./Photo";

// Loaded late, as the gesture libraries are larger than all signed-in screens together.

interface Slides {
  urls: string[];
  index: number;
  label: string;
  frame: LayoutRectangle;
}

interface Props extends Slides {
  ref: Ref<GalleryRefType>;
  onIndexChange: (index: number) => void;
}

// The gallery zooms out whenever it is drawn again, so whatever changes goes past it in a context.
const SteadyGallery = memo(Gallery<number>);
const SlidesContext = createContext<Slides | null>(null);

function Slide({ place }: { place: number }) {
  const slides = use(SlidesContext);
  const url = slides?.urls[place];
  if (!url) return null;
  const { width, height } = slides.frame;
  return (
    <View aria-hidden={place !== slides.index}>
      <Photo url={url} size="full" label={slides.label} style={{ width, height }} />
    </View>
  );
}

const renderSlide = (place: number) => <Slide place={place} />;

export default function Swiper({ ref, onIndexChange, ...slides }: Props) {
  const [initialIndex] = useState(slides.index);
  const { length } = slides.urls;
  const places = useMemo(() => Array.from({ length }, (_, place) => place), [length]);
  // On Android, gestures inside a modal need a root of their own.
  return (
    <GestureHandlerRootView>
      <SlidesContext value={slides}>
        <SteadyGallery
          ref={ref}
          data={places}
          renderItem={renderSlide}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          windowSize={3}
          gap={space.lg}
          maxScale={MAGNIFICATION}
        />
      </SlidesContext>
    </GestureHandlerRootView>
  );
}
