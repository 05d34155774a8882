import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useBrowserStore';
import useUndoToast from '../../hooks/useUndoToast';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import SpaceBadge from '../spaces/SpaceBadge';

export default function SiteRuleRow({ host, space }) {
  const { t } = useTranslation();
  const { removeSiteRule, setSiteRule } = useActions();
  const showUndoToast = useUndoToast();

  function removeRule() {
    removeSiteRule(host);
    showUndoToast(t('siteRules.removed'), { undo: () => setSiteRule(host, space.id) });
  }

  return (
    <ListRow
      title={host}
      subtitle={t('siteRules.opensIn', { name: space.name })}
      isMultiline
      leading={<SpaceBadge space={space} />}
      control={
        <IconButton
          iconName="trash-outline"
          iconSize={20}
          color="danger"
          label={t('siteRules.remove', { host })}
          onPress={removeRule}
        />
      }
    />
  );
}
