export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 16 };

export const radius = {
  badge: 8,
  tile: 12,
  field: 16,
  card: 20,
  banner: 24,
  tabBar: 26,
  sheet: 32,
  pill: 999,
};

export const sizes = { icon: 20, tapTarget: 44, field: 50, button: 56, tabBar: 64 };

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  button: '0 8px 18px rgba(30, 58, 138, 0.24)',
  floating: '0 8px 28px rgba(15, 23, 42, 0.18)',
};
