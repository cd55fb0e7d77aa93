import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Draws the result of getWidgetContent; `props` is empty for WidgetKit's placeholder.
 *
 * The directive turns this function into a string that the widget extension evaluates. It can use
 * only its parameters and the @expo/ui exports, so it repeats three colours of the theme and
 * avoids syntax for which Babel inserts a helper, such as spread.
 */
export function IosWidget(props, environment) {
  'widget';
  const backgroundColor = '#101014';
  const textColor = '#FFFFFF';
  const mutedColor = '#A8A8B3';
  const content = props.url
    ? props
    : { url: 'headland://map', accentColor: mutedColor, heading: 'Headland', stats: [] };
  const scale = environment.widgetFamily === 'systemSmall' ? 1 : 1.25;

  function renderText(text, size, weight, color, lineCount) {
    if (!text) return null;
    return (
      <Text
        modifiers={[
          font({ size: size, weight: weight }),
          foregroundStyle(color),
          lineLimit(lineCount),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderStat(stat) {
    return (
      <VStack key={stat.label} alignment="leading" spacing={0}>
        {renderText(stat.value, 14 * scale, 'bold', textColor, 1)}
        {renderText(stat.label, 12, 'medium', mutedColor, 1)}
      </VStack>
    );
  }

  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  // iOS 16 has neither content margins nor container backgrounds.
  const surfaceModifiers = environment.widgetContentMargins
    ? [fill, containerBackground(backgroundColor, 'widget')]
    : [padding({ all: 16 }), fill, background(backgroundColor)];

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={surfaceModifiers.concat(widgetURL(content.url))}
    >
      <HStack spacing={6}>
        <Image systemName="circle.fill" size={8} color={content.accentColor} />
        {renderText(content.heading, 13, 'semibold', content.accentColor, 1)}
      </HStack>
      <Spacer minLength={0} />
      {renderText(content.title, 22 * scale, 'bold', textColor, 1)}
      {renderText(content.message, 12 * scale, 'medium', mutedColor, 3)}
      <HStack spacing={12 * scale}>{content.stats.map(renderStat)}</HStack>
      {renderText(content.footnote, 12, 'regular', mutedColor, 1)}
    </VStack>
  );
}
