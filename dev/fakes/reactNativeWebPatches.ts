import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

/** The bottom sheet calls `currentlyFocusedInput`, which react-native-web 0.21 names differently. */
export function addFocusedInputGetter(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

/** A browser scrolls to an input that is focused while its sheet slides in, displacing the sheet. */
export function preventScrollOnFocus(): void {
  HTMLInputElement.prototype.focus = function focusInput() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}

/**
 * A covered screen keeps its layout on a phone. Under the web stack's `display: none`, FlashList
 * would measure every row as 0 pt high and mount them all.
 */
export function keepLayoutOfCoveredScreens(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}

/** Scales text as a phone's text size setting does, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput]) {
    const renderUnscaled: RenderFunction = Reflect.get(component, 'render');
    const renderScaled: RenderFunction = (props, ref) =>
      renderUnscaled(scaleTextProps(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}
