import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import GroupedItem from '../components/common/GroupedItem';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import MessagePanel from '../components/common/MessagePanel';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionLabel from '../components/common/SectionLabel';
import SiteRuleRow from '../components/settings/SiteRuleRow';
import SpaceBadge from '../components/spaces/SpaceBadge';
import SpaceScreen from '../components/spaces/SpaceScreen';
import useSpaceUnlock from '../hooks/spaces/useSpaceUnlock';
import useVisibleSiteRules from '../hooks/spaces/useVisibleSiteRules';
import useBrowserStore from '../hooks/useBrowserStore';
import useCardViewport from '../hooks/useCardViewport';
import useContentInsets from '../hooks/useContentInsets';
import { selectCurrentSpace } from '../libs/store/Selectors';

/** Lists every locked space, so that the list does not reveal which of them have rules. */
function LockedSpaceList({ spaces }) {
  const { t } = useTranslation();
  const ensureUnlocked = useSpaceUnlock();
  return (
    <>
      <SectionLabel>{t('siteRules.lockedSpaces')}</SectionLabel>
      <ListGroup>
        {spaces.map((space) => (
          <ListRow
            key={space.id}
            title={space.name}
            subtitle={t('siteRules.unlockDetail')}
            isMultiline
            leading={<SpaceBadge space={space} />}
            trailingIconName="lock-closed"
            onPress={() => ensureUnlocked(space.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export default function SiteRulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { bottom } = useContentInsets();
  const { viewportStyle, contentStyle } = useCardViewport();
  const space = useBrowserStore(selectCurrentSpace);
  const { rules, lockedSpaces } = useVisibleSiteRules();

  return (
    <SpaceScreen space={space}>
      <ScreenHeader
        title={t('siteRules.title')}
        subtitle={t('siteRules.subtitle')}
        onBack={() => navigation.goBack()}
      />
      {rules.length === 0 && lockedSpaces.length === 0 ? (
        <MessagePanel
          iconName="git-branch"
          title={t('siteRules.emptyTitle')}
          message={t('siteRules.emptyMessage')}
        />
      ) : (
        <FlatList
          data={rules}
          keyExtractor={(rule) => rule.host}
          renderItem={({ item, index }) => (
            <GroupedItem isFirst={index === 0} isLast={index === rules.length - 1}>
              <SiteRuleRow host={item.host} space={item.space} />
            </GroupedItem>
          )}
          ListFooterComponent={
            lockedSpaces.length > 0 ? <LockedSpaceList spaces={lockedSpaces} /> : null
          }
          style={viewportStyle}
          contentContainerStyle={[styles.list, contentStyle, { paddingBottom: bottom }]}
        />
      )}
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 14 } });
