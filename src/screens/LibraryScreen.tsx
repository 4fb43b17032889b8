import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {EmptyPanel} from '@/components/EmptyPanel';
import {ShowCard} from '@/components/Library/ShowCard';
import {CardGap} from '@/components/ListCard';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useDocumentStore} from '@/hooks/useApp';
import {useLibraryActions} from '@/hooks/useLibraryActions';
import {spacing} from '@/theme';
import {formatQuantity} from '@/utils/quantityText';

export function LibraryScreen() {
  const shows = useDocumentStore(state => state.showSummaries);
  const {importShow, promptForNewShow} = useLibraryActions();

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title="Limecue"
        subtitle={`Library · ${formatQuantity(shows.length, 'show')}`}>
        <AppButton label="Import show" icon="download" onPress={importShow} />
        <AppButton
          label="New show"
          icon="plus"
          variant={shows.length > 0 ? 'primary' : 'regular'}
          onPress={promptForNewShow}
        />
      </ScreenHeader>
      {shows.length === 0 ? (
        <EmptyPanel
          icon="layers"
          title="No shows yet"
          help="Build a show, then run its sound and lights from this tablet.">
          <AppButton
            label="Create a show"
            icon="plus"
            variant="primary"
            onPress={promptForNewShow}
          />
        </EmptyPanel>
      ) : (
        <FlashList
          data={shows}
          keyExtractor={show => show.id}
          maintainVisibleContentPosition={{disabled: true}}
          ItemSeparatorComponent={CardGap}
          ListFooterComponent={CardGap}
          renderItem={({item}) => <ShowCard show={item} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, gap: spacing.md, paddingTop: spacing.md},
});
