import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import thirdParty from '../../../assets/thirdPartyNotices.json';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Tile } from '../../components/layout/Tile';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { AppText } from '../../components/text/AppText';
import { SPACING, TILE_PADDING } from '../../theme/layout';

type LicenseNotice = (typeof thirdParty.notices)[number];

function NoticeText({ notice }: { notice: LicenseNotice }): ReactElement {
  return (
    <>
      <AppText role="heading" variant="titleLarge">
        {notice.name}
      </AppText>
      {notice.copyright ? <AppText>{notice.copyright}</AppText> : null}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {thirdParty.terms[notice.termsIndex]}
      </AppText>
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('licenses');
  // The notice outlives `isSheetVisible`, so that the sheet keeps its text while it closes.
  const [notice, setNotice] = useState<LicenseNotice | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showNotice(selectedNotice: LicenseNotice): void {
    setNotice(selectedNotice);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <Tile isPadded={false} style={styles.tile}>
        <FlatList
          data={thirdParty.notices}
          keyExtractor={({ name }) => name}
          ListHeaderComponent={
            <AppText color="onSurfaceVariant" style={styles.intro}>
              {t('intro')}
            </AppText>
          }
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.license}
              hasChevron
              hasDivider
              onPress={() => showNotice(item)}
            />
          )}
        />
      </Tile>
      <BottomSheet
        isVisible={isSheetVisible}
        label={notice?.name ?? t('title')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {notice && <NoticeText notice={notice} />}
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, marginBottom: SPACING.md },
  intro: { padding: TILE_PADDING },
});
