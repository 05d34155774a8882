import { decideNavigation } from '../../libs/domain/NavigationPolicy';

test.each([
  ['https://example.com/', 'load', 'load'],
  ['about:blank', 'load', 'load'],
  ['about:srcdoc', 'load', 'load'],
  ['blob:https://example.com/1', 'load', 'load'],
  ['data:text/html,a', 'block', 'load'],
  ['mailto:a@example.com', 'external', 'block'],
  ['itms-apps://apps.apple.com/', 'external', 'block'],
  ['file:///etc/hosts', 'block', 'block'],
  ['JavaScript:alert(1)', 'block', 'block'],
  ['facet://open?url=https://example.com', 'block', 'block'],
  ['about:config', 'block', 'block'],
  ['https://', 'block', 'block'],
  ['', 'block', 'block']
])('%j: %s in the top frame, %s in a subframe', (url, topFrameDecision, subframeDecision) => {
  expect(decideNavigation({ url, isTopFrame: true })).toBe(topFrameDecision);
  expect(decideNavigation({ url, isTopFrame: false })).toBe(subframeDecision);
});
