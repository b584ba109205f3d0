// A phone's Pressable already calls `onPress` as soon as the touch ends.
export { Touchable as InstantTouchable } from './Touchable';
