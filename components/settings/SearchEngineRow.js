import { useTranslation } from 'react-i18next';
import { SEARCH_ENGINES } from '../../constants/SettingOptions';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useSheets from '../../hooks/useSheets';
import IconBadge from '../common/IconBadge';
import ListRow from '../common/ListRow';

export default function SearchEngineRow() {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { showActions } = useSheets();
  const selectedEngine = useBrowserStore((state) => state.settings.searchEngine);
  const { isStacked } = useRowMetrics();
  const engineName = SEARCH_ENGINES[selectedEngine].name;

  function showSearchEngines() {
    showActions({
      title: t('settings.searchEngine'),
      actions: Object.entries(SEARCH_ENGINES).map(([searchEngine, { name }]) => ({
        label: name,
        isSelected: searchEngine === selectedEngine,
        onPress: () => updateSettings({ searchEngine })
      }))
    });
  }

  return (
    <ListRow
      title={t('settings.searchEngine')}
      subtitle={isStacked ? engineName : undefined}
      value={isStacked ? undefined : engineName}
      isMultiline
      leading={<IconBadge iconName="search" />}
      trailingIconName="chevron-forward"
      onPress={showSearchEngines}
    />
  );
}
