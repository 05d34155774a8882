import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEARCH_ENGINES } from '../../constants/SettingOptions';
import { RADII } from '../../constants/Tokens';
import useSuggestions from '../../hooks/browser/useSuggestions';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import useBrowserStore from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import { parseAddressInput } from '../../libs/domain/AddressInput';
import { splitByMatch } from '../../libs/domain/TextSearch';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import Favicon from '../browser/Favicon';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

function SuggestionKind({ kind }) {
  const { t } = useTranslation();
  const theme = useTheme();
  if (kind !== 'tab') {
    return (
      <Icon name={kind === 'favorite' ? 'star' : 'time-outline'} size={18} color="secondaryText" />
    );
  }
  return (
    <View style={[styles.chip, { backgroundColor: theme.fill }]}>
      <AppText variant="caption" weight="semibold" color="accent" isControlLabel>
        {t('address.switchToTab')}
      </AppText>
    </View>
  );
}

function SuggestionRow({ spaceId, suggestion, query, onPress }) {
  const { t } = useTranslation();
  const { isStacked } = useRowMetrics();
  const host = getDisplayHost(suggestion.url);
  // Large text leaves no room for the chip beside the title.
  const isChipHidden = isStacked && suggestion.kind === 'tab';
  const segments = splitByMatch(suggestion.title || host, query);
  return (
    <ListRow
      title={segments.map(({ text, isMatch }, index) => (
        <AppText key={index} weight={isMatch ? 'bold' : undefined}>
          {text}
        </AppText>
      ))}
      subtitle={isChipHidden ? t('address.switchToTab') : host}
      subtitleEllipsizeMode="head"
      leading={<Favicon spaceId={spaceId} url={suggestion.url} />}
      trailing={!isChipHidden && <SuggestionKind kind={suggestion.kind} />}
      onPress={() => onPress(suggestion)}
    />
  );
}

/** The suggestions for `query`, with the best one nearest to the field, then what Go will do. */
export default function SuggestionList({ spaceId, query, onSubmitQuery, onSubmitSuggestion }) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(spaceId, query);
  const engine = useBrowserStore((state) => SEARCH_ENGINES[state.settings.searchEngine].name);
  if (query === '') return null;

  const isUrl = parseAddressInput(query).type === 'url';
  return (
    <ListGroup>
      {[...suggestions].reverse().map((suggestion) => (
        <SuggestionRow
          key={suggestion.url}
          spaceId={spaceId}
          suggestion={suggestion}
          query={query}
          onPress={onSubmitSuggestion}
        />
      ))}
      <ListRow
        title={query}
        subtitle={isUrl ? t('address.openSite') : t('address.search', { engine })}
        leading={<IconBadge iconName={isUrl ? 'globe-outline' : 'search'} />}
        trailingIconName="return-down-back"
        isHighlighted
        onPress={onSubmitQuery}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.capsule, paddingHorizontal: 10, paddingVertical: 4 }
});
