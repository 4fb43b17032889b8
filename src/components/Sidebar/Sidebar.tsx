import {memo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OpenShowProvider} from '@/components/OpenShowProvider';
import {SetlistPanel} from '@/components/Setlist/SetlistPanel';
import {useDispatch} from '@/hooks/useApp';
import {useFailingDeviceCount} from '@/hooks/useDevices';
import {useFrameLayout} from '@/hooks/useFrameLayout';
import {useLeaveShow} from '@/hooks/useLeaveShow';
import {colors, spacing, type GlyphName} from '@/theme';
import type {Id} from '@/types';
import type {RouteName, SidebarRouteName} from '@/types/navigation';
import {HistoryButtons} from './HistoryButtons';
import {SidebarButton} from './SidebarButton';
import {SequenceList, SetlistList} from './SidebarLists';
import {SlideOutPanel} from './SlideOutPanel';

interface SidebarProps {
  routeName: RouteName;
  onOpenRoute(name: SidebarRouteName): void;
}

type Panel = {type: 'sequences' | 'setlists'} | {type: 'setlist'; id: Id};

const ROUTES: Array<{name: SidebarRouteName; label: string; icon: GlyphName}> =
  [
    {name: 'TemplateLibrary', label: 'Templates', icon: 'copy'},
    {name: 'DeviceSetup', label: 'Devices', icon: 'wifi'},
    {name: 'Log', label: 'Log', icon: 'file-text'},
    {name: 'Live', label: 'Display mode', icon: 'maximize'},
  ];

export const Sidebar = memo(function SidebarView({
  routeName,
  onOpenRoute,
}: SidebarProps) {
  const insets = useSafeAreaInsets();
  const {isRail, sidebarWidth} = useFrameLayout('editor');
  const [panel, setPanel] = useState<Panel | null>(null);
  const dispatch = useDispatch();
  const leaveShow = useLeaveShow();
  const failingCount = useFailingDeviceCount();
  const deviceBadge =
    failingCount > 0
      ? {count: failingCount, description: 'offline', isAlert: true}
      : undefined;

  function openRoute(name: SidebarRouteName): void {
    setPanel(null);
    onOpenRoute(name);
  }

  function openSetlist(id: Id): void {
    dispatch({type: 'open-setlist', setlistId: id});
    setPanel({type: 'setlist', id});
  }

  function togglePanel(type: 'sequences' | 'setlists'): void {
    setPanel(panel?.type === type ? null : {type});
  }

  const isSetlistShown = panel !== null && panel.type !== 'sequences';
  const sequenceList = (
    <SequenceList
      isEditorVisible={routeName === 'ShowEditor' && !isSetlistShown}
      onOpen={() => openRoute('ShowEditor')}
    />
  );
  const setlistList = (
    <SetlistList
      openSetlistId={panel?.type === 'setlist' ? panel.id : null}
      onOpen={openSetlist}
    />
  );
  const bounds = {
    width: insets.left + sidebarWidth,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <OpenShowProvider>
      {panel && (
        <SlideOutPanel onClose={() => setPanel(null)}>
          {panel.type === 'setlist' ? (
            <SetlistPanel setlistId={panel.id} onClose={() => setPanel(null)} />
          ) : (
            <ScrollView>
              {panel.type === 'sequences' ? sequenceList : setlistList}
            </ScrollView>
          )}
        </SlideOutPanel>
      )}
      <View role="navigation" style={[styles.sidebar, bounds]}>
        <ScrollView
          contentContainerStyle={[styles.buttons, isRail && styles.rail]}
          keyboardShouldPersistTaps="handled">
          <SidebarButton
            label="Library"
            icon="chevron-left"
            isRail={isRail}
            onPress={leaveShow}
          />
          {isRail ? (
            <View style={styles.railLists}>
              <SidebarButton
                label="Sequences"
                icon="layers"
                isRail
                isSelected={
                  panel ? !isSetlistShown : routeName === 'ShowEditor'
                }
                onPress={() => togglePanel('sequences')}
              />
              <SidebarButton
                label="Setlists"
                icon="list"
                isRail
                isSelected={isSetlistShown}
                onPress={() => togglePanel('setlists')}
              />
            </View>
          ) : (
            <ScrollView nestedScrollEnabled style={styles.lists}>
              {sequenceList}
              {setlistList}
            </ScrollView>
          )}
          {ROUTES.map(({name, label, icon}) => (
            <SidebarButton
              key={name}
              label={label}
              icon={icon}
              isRail={isRail}
              isSelected={panel === null && name === routeName}
              badge={name === 'DeviceSetup' ? deviceBadge : undefined}
              onPress={() => openRoute(name)}
            />
          ))}
          <View style={styles.divider} />
          <HistoryButtons isRail={isRail} />
        </ScrollView>
      </View>
    </OpenShowProvider>
  );
});

const styles = StyleSheet.create({
  sidebar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  buttons: {flexGrow: 1, padding: spacing.md},
  rail: {paddingHorizontal: 3},
  railLists: {flexGrow: 1},
  lists: {flexGrow: 1, height: 160},
  divider: {height: 1, margin: spacing.xs, backgroundColor: colors.border},
});
