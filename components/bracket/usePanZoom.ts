import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  constrainTransform,
  getFitScale,
  getOffsetRanges,
  getTileRange,
  zoomTransform,
  type Transform,
  type ViewportGeometry,
} from './viewport';

/** A browser reports a click when a mouse drag ends over the card on which it began. */
const CLICK_AFTER_DRAG_MS = 100;

/** Pans and zooms on the UI thread. React renders only when `tileRange` changes. */
export function usePanZoom(geometry: ViewportGeometry, initial: Transform) {
  const { viewport } = geometry;
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  const dragEndedAt = useSharedValue(0);
  const [tileRange, setTileRange] = useState(() =>
    getTileRange(viewport, initial.y, initial.scale),
  );

  function getTransform(): Transform {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setTransform(requested: Transform, isAnimated: boolean) {
    'worklet';
    const target = constrainTransform(geometry, requested);
    x.set(isAnimated ? withTiming(target.x) : target.x);
    y.set(isAnimated ? withTiming(target.y) : target.y);
    scale.set(isAnimated ? withTiming(target.scale) : target.scale);
  }

  function zoomBy(factor: number) {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    setTransform(zoomTransform(getTransform(), factor, center), true);
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      cancelAnimation(x);
      cancelAnimation(y);
    })
    .onChange(({ changeX, changeY }) => {
      setTransform({ x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() }, false);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const ranges = getOffsetRanges(geometry, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
      dragEndedAt.set(Date.now());
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setTransform(zoomTransform(getTransform(), scaleChange, { x: focalX, y: focalY }), false);
  });

  useAnimatedReaction(
    () => getTileRange(viewport, y.get(), scale.get()),
    (current, previous) => {
      if (current[0] !== previous?.[0] || current[1] !== previous[1])
        scheduleOnRN(setTileRange, current);
    },
  );

  // A rotation or a redrawn bracket can leave the content outside its new bounds.
  useEffect(() => {
    const target = constrainTransform(geometry, { x: x.get(), y: y.get(), scale: scale.get() });
    x.set(target.x);
    y.set(target.y);
  }, [geometry, x, y, scale]);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { scale: scale.get() }],
  }));

  const hasJustDragged = useCallback(
    () => Date.now() - dragEndedAt.get() < CLICK_AFTER_DRAG_MS,
    [dragEndedAt],
  );

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle,
    headerStyle,
    tileRange,
    zoomBy,
    zoomToFit: () => zoomBy(getFitScale(geometry) / scale.get()),
    animateTo: (target: Transform) => setTransform(target, true),
    hasJustDragged,
  };
}
