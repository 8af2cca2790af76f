export const motion = {
  pressScale: 0.97,
  pressDurationMs: 120,
  skeletonPulseMs: 900,
  bannerIntervalMs: 4_500,
  spring: { damping: 20, stiffness: 220, mass: 0.9 },
};
