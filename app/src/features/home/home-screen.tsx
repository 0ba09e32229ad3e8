import { distanceM } from '@surf/core/common';
import { AT_SPOT_M, spotsNear } from '@surf/core/spots';
import { useIsFocused } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CleanupRow } from '@/features/art/cleanups';
import { DemoOffer } from '@/features/demo';
import { FilmingNow, useHappening } from '@/features/filmers';
import { InboxButton } from '@/features/notifications';
import { RefusedWrites } from '@/features/offline';
import { useActiveSession } from '@/features/sessions';
import { AreaChips, SpotList, SpotMap, SpotSearch, useSpots } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { useWhereabouts } from '@/platform/position';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useIsWide } from '@/ui/theme';
import { ActivePanel } from './active-panel';
import { AwayPanel } from './away-panel';
import { CheckInPanel } from './check-in-panel';
import { WhatIsHappening } from './happening';
import { MoveOn } from './move-on';
import { openSpot } from './spot-heading';
import { strings } from './strings';

export function HomeScreen(): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const wide = useIsWide();
  const spotsQuery = useSpots();
  const spots = spotsQuery.data;
  const active = useActiveSession();
  const whereabouts = useWhereabouts(useIsFocused());
  const { status, fix } = whereabouts;
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [asked, setAsked] = useState<'map' | 'search' | 'failed' | null>(null);

  const byDistance = useMemo(() => (fix && spots ? spotsNear(spots, fix, Infinity) : []), [spots, fix]);
  const inReach =
    fix && status !== 'denied' ? byDistance.filter((spot) => distanceM(spot, fix) <= AT_SPOT_M) : [];
  const spot = inReach.find(({ id }) => id === chosenId) ?? inReach[0];
  const happening = useHappening(byDistance[0]?.id).data;
  const hereId = active?.spotId ?? spot?.id;
  const showsMap = wide ? asked !== 'failed' : asked === 'map' || (asked === null && status !== 'denied');

  const panel = (
    <>
      <RefusedWrites />
      {active ? (
        <>
          <ActivePanel session={active} />
          {status === 'found' && fix && <MoveOn from={active} inReach={inReach} here={fix} />}
        </>
      ) : spot ? (
        <CheckInPanel
          spot={spot}
          choices={inReach}
          here={status === 'found' ? fix : null}
          onChoose={setChosenId}
        />
      ) : (
        <AwayPanel whereabouts={whereabouts} nearest={byDistance[0]} />
      )}
      {(active ?? spot) && <CleanupRow />}
      {!active && <DemoOffer kind={spot ? 'secondary' : 'primary'} />}
    </>
  );
  // It goes on the side of the panel that is free to grow, so that its arrival moves no button under a thumb.
  const news = happening && (
    <>
      {spot && <FilmingNow spotId={spot.id} />}
      <WhatIsHappening happening={happening} hereId={hereId} />
    </>
  );
  const list = (
    <Column grow gap="sm" style={!wide && styles.list}>
      <SpotSearch value={search} onChange={setSearch} autoFocus={asked === 'search'} />
      {asked === 'failed' && (
        <Text kind="small" color="muted" role="status">
          {t.mapFailed}
        </Text>
      )}
      {spots && <AreaChips spots={spots} from={fix} search={search} onSearch={setSearch} />}
      <SpotList compare search={search} from={fix} onChoose={openSpot} />
    </Column>
  );
  const map = spots && (
    <SpotMap
      spots={spots}
      here={fix}
      currentSpotId={hereId}
      filming={happening?.pins}
      onChoose={openSpot}
      onFail={() => setAsked('failed')}
    />
  );
  const toggle = showsMap ? (
    !wide && <IconButton icon={Search} label={t.showList} onPress={() => setAsked('search')} />
  ) : (
    <IconButton icon={MapIcon} label={t.showMap} onPress={() => setAsked('map')} />
  );
  // On a phone a search has the screen to itself, as the keyboard takes half of it.
  const searching = !wide && !showsMap && (asked === 'search' || search !== '');

  return (
    <Screen
      tab
      fill
      width="wide"
      title={t.home}
      actions={
        <>
          {toggle}
          <InboxButton />
        </>
      }
    >
      <Loaded query={spotsQuery}>
        {() =>
          wide ? (
            <Row grow align="stretch" gap="xl" style={styles.wide}>
              <Column gap="lg" style={styles.side}>
                <ScrollView style={styles.sidePanel} contentContainerStyle={styles.panelContent}>
                  {panel}
                  {news}
                </ScrollView>
                {showsMap && list}
              </Column>
              <View style={[styles.main, showsMap && styles.rounded]}>{showsMap ? map : list}</View>
            </Row>
          ) : (
            <>
              {showsMap ? map : list}
              {!searching && news && (
                <ScrollView
                  tabIndex={0}
                  style={[styles.panel, styles.news]}
                  contentContainerStyle={styles.newsContent}
                >
                  {news}
                </ScrollView>
              )}
              {!searching && (
                <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
                  {panel}
                </ScrollView>
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.lg },
  panel: {
    flexGrow: 0,
    maxHeight: '68%',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  news: { flexShrink: 4, maxHeight: '34%', backgroundColor: colors.ground },
  newsContent: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  panelContent: { gap: space.md, padding: space.lg },
  wide: { padding: space.lg, paddingTop: space.sm },
  side: { width: 380 },
  sidePanel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '72%',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  main: { flex: 1 },
  rounded: { borderRadius: radius.lg, overflow: 'hidden' },
}));
