import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { BodySide, SiteId } from '@/models/sites/site';
import { findSuggestedSite, type SiteStatus } from '@/models/sites/site-status';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, SegmentedControl } from '@/ui/components/base';
import { COMPACT_FONT_SCALE_LIMIT, motion, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { EdgeFade, FigureCanvas } from './figure-canvas';
import { VIEW_BOXES } from './site-geometry';
import { SiteLegend } from './site-legend';
import { SiteRegion } from './site-region';
import { SiteTarget } from './site-target';

const SIDE_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

/** From the viewer's left to the viewer's right. */
const EDGE_LABELS: Record<BodySide, string[]> = {
  front: ['Your right', 'Your left'],
  back: ['Your left', 'Your right'],
};

/** Just above the shoulders, in figure units. */
const EDGE_LABEL_Y = 92;

const VARIANTS = {
  overview: {
    viewBox: VIEW_BOXES.full,
    croppedEdges: ['bottom'],
    maxScale: 1.05,
    groupRole: 'group',
    siteRole: 'button',
  },
  picker: {
    viewBox: VIEW_BOXES.torso,
    croppedEdges: ['top', 'bottom'],
    maxScale: 1,
    groupRole: 'radiogroup',
    siteRole: 'radio',
  },
} as const;

const SIDE_TRANSITION = FadeIn.duration(motion.standard);

/** A right-to-left layout would mirror the targets and labels but not the drawing. */
const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

type SiteMapProps = {
  variant: keyof typeof VARIANTS;
  sites: readonly SiteStatus[];
  today: LocalDate;
  selectedSite?: SiteStatus;
  onSitePress: (siteId: SiteId) => void;
};

/** Shows the side of the selected or else the suggested site, until the user picks a side. */
export function SiteMap({
  variant,
  sites,
  today,
  selectedSite,
  onSitePress,
}: SiteMapProps): ReactElement {
  const { viewBox, croppedEdges, maxScale, groupRole, siteRole } = VARIANTS[variant];
  const availableWidth = useWindowSize().width - 2 * spacing.page;
  const scale = Math.max(1, Math.min(availableWidth / viewBox.width, maxScale));
  const [pickedSide, setPickedSide] = useState<BodySide>();
  const side = pickedSide ?? (selectedSite ?? findSuggestedSite(sites))?.side ?? 'front';
  const visibleSites = sites.filter((site) => site.side === side);
  return (
    <View style={styles.map}>
      <View style={styles.sideControl}>
        <SegmentedControl
          label="Side of the body"
          options={SIDE_OPTIONS}
          value={side}
          onChange={setPickedSide}
        />
      </View>
      <View style={[styles.figure, LEFT_TO_RIGHT]}>
        <Animated.View key={side} entering={pickedSide && SIDE_TRANSITION}>
          <FigureCanvas side={side} viewBox={viewBox} scale={scale}>
            {croppedEdges.map((edge) => (
              <EdgeFade key={edge} edge={edge} viewBox={viewBox} />
            ))}
            {visibleSites.map((site) => (
              <SiteRegion key={site.id} site={site} />
            ))}
          </FigureCanvas>
        </Animated.View>
        <View style={[styles.edgeLabels, { top: (EDGE_LABEL_Y - viewBox.y) * scale }]}>
          {EDGE_LABELS[side].map((label) => (
            <AppText
              key={label}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {label}
            </AppText>
          ))}
        </View>
        <View role={groupRole} aria-label={`Sites on the ${side}`} style={StyleSheet.absoluteFill}>
          {/* Index keys let both sides share the mounted targets. */}
          {visibleSites.map((site, index) => (
            <SiteTarget
              key={index}
              site={site}
              today={today}
              viewBox={viewBox}
              scale={scale}
              role={siteRole}
              isSelected={site.id === selectedSite?.id}
              onPress={() => onSitePress(site.id)}
            />
          ))}
        </View>
      </View>
      <SiteLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: spacing.sm, paddingVertical: spacing.md },
  sideControl: { paddingHorizontal: spacing.md },
  figure: { alignSelf: 'center' },
  edgeLabels: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
