import {StyleSheet, type TextStyle} from 'react-native';

/** Returns the style that gives a browser element a class of public/index.ejs. */
export function createClassStyle(className: string): object {
  return {$$css: true, [className]: className};
}

/**
 * Returns a function from a value to the style that sets `property` to it. The styles of
 * `frequentValues` are classes in a browser, which cost less to render than inline styles.
 */
export function createStyleLookup<Property extends keyof TextStyle>(
  property: Property,
  frequentValues: readonly TextStyle[Property][],
): (value: TextStyle[Property]) => Pick<TextStyle, Property> | undefined {
  const stylesByValue = new Map<unknown, TextStyle>(
    [...new Set(frequentValues)].map(value => [
      value,
      StyleSheet.create({style: {[property]: value}}).style,
    ]),
  );
  return value =>
    value === undefined
      ? undefined
      : (stylesByValue.get(value) ?? ({[property]: value} as TextStyle));
}
