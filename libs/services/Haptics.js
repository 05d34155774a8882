import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightImpact() {
  impactAsync(ImpactFeedbackStyle.Light);
}
