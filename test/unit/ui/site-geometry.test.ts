import { SITES } from '@/models/sites/site';
import { getSiteGeometry, TARGET_SIZE, VIEW_BOXES } from '@/ui/components/sites/site-geometry';

test.each(SITES)('the target of $id overlaps no other target', (site) => {
  const { x, y } = getSiteGeometry(site).targetCenter;
  const overlappingSites = SITES.filter((other) => {
    const center = getSiteGeometry(other).targetCenter;
    const distance = Math.max(Math.abs(center.x - x), Math.abs(center.y - y));
    return other !== site && other.side === site.side && distance < TARGET_SIZE;
  });
  expect(overlappingSites).toEqual([]);
});

test.each(Object.entries(VIEW_BOXES))('the %s view box contains every target', (_name, viewBox) => {
  const margins = SITES.flatMap((site) => {
    const { x, y } = getSiteGeometry(site).targetCenter;
    return [
      x - viewBox.x,
      y - viewBox.y,
      viewBox.x + viewBox.width - x,
      viewBox.y + viewBox.height - y,
    ];
  });
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(TARGET_SIZE / 2);
});

test('the viewer’s right holds the user’s left on the front and the user’s right on the back', () => {
  const sitesOnViewerRight = SITES.filter((site) => getSiteGeometry(site).center.x > 0);
  expect(sitesOnViewerRight.map(({ id }) => id)).toEqual([
    'abdomen-upper-left',
    'abdomen-lower-left',
    'thigh-left',
    'hip-left',
    'shoulder-left',
    'arm-right',
    'flank-right',
    'glute-right',
  ]);
});
