import { StyleSheet, Text } from 'react-native';
import { human, systemWeights } from 'react-native-typography';
import { MAX_FONT_SCALES } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';

const HEADING_VARIANTS = ['largeTitle', 'title', 'heading'];

/**
 * Text in the type scale. `color` names a theme token. `isControlLabel` limits Dynamic Type for
 * labels inside controls of a fixed size.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isControlLabel = false,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const maxFontScale = isHeading ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.content;
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={isControlLabel ? MAX_FONT_SCALES.control : maxFontScale}
      style={[styles[variant], weight && systemWeights[weight], { color: theme[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  largeTitle: { ...human.largeTitleObject, ...systemWeights.bold, letterSpacing: -0.5 },
  title: { ...human.title1Object, ...systemWeights.bold, letterSpacing: -0.4 },
  heading: { ...human.title2Object, ...systemWeights.bold, letterSpacing: -0.3 },
  button: human.headlineObject,
  body: human.calloutObject,
  label: { ...human.footnoteObject, ...systemWeights.semibold, fontSize: 14 },
  subtitle: human.footnoteObject,
  caption: human.caption1Object
});
