import { StyleSheet, View } from 'react-native';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import { splitByMatch } from '../../libs/domain/TextSearch';
import AppText from '../common/AppText';

const SEPARATOR = '\u00a0·\u00a0';

function SubtitleText(textProps) {
  return <AppText variant="subtitle" color="secondaryText" numberOfLines={1} {...textProps} />;
}

function renderTitle(title, query) {
  if (!query) return title;
  return splitByMatch(title, query).map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText key={index} weight="bold">
        {text}
      </AppText>
    ) : (
      text
    )
  );
}

/**
 * The text of a `PageRow`. `elapsedTime` and `warning` follow the host, which is truncated before
 * they are, and `clockTime` is at the end of the row. Large text gives them a third line.
 */
export default function PageRowText({
  title,
  host,
  query,
  elapsedTime,
  warning,
  clockTime,
  isEmphasized
}) {
  const { isStacked } = useRowMetrics();
  return (
    <>
      <View style={styles.lines}>
        <AppText weight={isEmphasized ? 'semibold' : undefined} numberOfLines={1}>
          {renderTitle(title, query)}
        </AppText>
        <View style={styles.subtitle}>
          <SubtitleText ellipsizeMode="head" style={styles.host}>
            {host}
          </SubtitleText>
          {!isStacked && elapsedTime && (
            <SubtitleText style={styles.time}>
              {SEPARATOR + elapsedTime}
              {warning && SEPARATOR}
              {warning && <SubtitleText color="accent">{warning}</SubtitleText>}
            </SubtitleText>
          )}
        </View>
        {isStacked && (
          <SubtitleText color={warning ? 'accent' : 'secondaryText'}>
            {warning ?? elapsedTime ?? clockTime}
          </SubtitleText>
        )}
      </View>
      {!isStacked && clockTime && <SubtitleText style={styles.clockTime}>{clockTime}</SubtitleText>}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  subtitle: { flexDirection: 'row' },
  host: { flexShrink: 1 },
  time: { maxWidth: '80%', flexShrink: 0 },
  clockTime: { fontSize: 14, fontVariant: ['tabular-nums'] }
});
