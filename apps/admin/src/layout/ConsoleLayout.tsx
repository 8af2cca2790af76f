import { Box, Drawer, IconButton, Stack } from '@mui/material';
import { Menu } from 'lucide-react';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { colors } from '../theme';
import { Sidebar } from './Sidebar';
import { Wordmark } from './Wordmark';

/** Replaces the sidebar in a narrow window. */
function TopBar(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <Stack
      component="header"
      direction="row"
      spacing={1}
      sx={{ display: { md: 'none' }, p: 1, bgcolor: colors.navy }}
    >
      <IconButton aria-label="Open menu" size="large" onClick={() => setIsMenuOpen(true)}>
        <Menu color={colors.white} />
      </IconButton>
      <Wordmark />
      <Drawer
        open={isMenuOpen}
        onClose={closeMenu}
        onClick={closeMenu}
        slotProps={{ paper: { 'aria-label': 'Menu' } }}
      >
        <Sidebar />
      </Drawer>
    </Stack>
  );
}

export function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  const { pathname } = useLocation();
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  return (
    <Box sx={{ display: { md: 'flex' }, minHeight: '100vh' }}>
      <TopBar />
      <Box sx={{ display: { xs: 'none', md: 'block' }, bgcolor: colors.navy }}>
        <Box sx={{ position: 'sticky', top: 0 }}>
          <Sidebar />
        </Box>
      </Box>
      <Box
        component="main"
        sx={{ flex: 1, minWidth: 0, maxWidth: 1520, mx: 'auto', px: { xs: 2, md: 3.5 }, py: 3 }}
      >
        {children}
      </Box>
    </Box>
  );
}
