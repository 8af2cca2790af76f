import { Avatar, Box, ButtonBase, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import { getInitials } from '@pasyal/core/rules/text';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { useGetIdentity, useLogout } from 'react-admin';
import { Link, useLocation } from 'react-router-dom';
import { colors } from '../theme';
import { MENU_GROUPS, type MenuEntry } from './menuGroups';
import { Wordmark } from './Wordmark';

function MenuLink({ label, Icon, path, tabPath }: MenuEntry): ReactElement {
  const sectionPath = `/${useLocation().pathname.split('/')[1]}`;
  return (
    <ButtonBase
      component={Link}
      to={path}
      aria-current={sectionPath === path || sectionPath === tabPath ? 'page' : undefined}
      sx={{
        justifyContent: 'flex-start',
        gap: 1.25,
        minHeight: { xs: 44, md: 35 },
        px: 1.5,
        borderRadius: '12px',
        fontSize: 14.5,
        '&:hover': { bgcolor: colors.overlayOnNavy },
        '&[aria-current]': { bgcolor: colors.gold, color: colors.text, fontWeight: 700 },
      }}
    >
      <Icon size={18} />
      {label}
    </ButtonBase>
  );
}

function AccountRow(): ReactElement {
  const name = useGetIdentity().identity?.fullName ?? '';
  const logOut = useLogout();
  return (
    <Stack
      direction="row"
      spacing={1.25}
      sx={{
        alignItems: 'center',
        py: 1,
        pl: 2.5,
        pr: 1.5,
        borderTop: `1px solid ${colors.overlayOnNavy}`,
      }}
    >
      <Avatar
        sx={{ width: 30, height: 30, bgcolor: colors.brightBlue, fontSize: 12, fontWeight: 700 }}
      >
        {getInitials(name)}
      </Avatar>
      <Typography variant="body2" noWrap sx={{ flex: 1, fontWeight: 600 }}>
        {name}
      </Typography>
      <Tooltip title="Sign out">
        <IconButton color="inherit" onClick={() => logOut({}, '/login', false)}>
          <LogOut size={18} />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}

export function Sidebar(): ReactElement {
  return (
    <Stack
      component="nav"
      aria-label="Main"
      sx={{
        width: 244,
        height: '100vh',
        bgcolor: colors.navy,
        color: colors.textOnNavy,
        '& .MuiButtonBase-root.Mui-focusVisible': { outlineColor: colors.white, outlineOffset: -2 },
      }}
    >
      <Box sx={{ px: 2.5, pt: 2.25, pb: 1.5 }}>
        <Wordmark />
      </Box>
      <Box
        sx={{
          flex: 1,
          px: 1.75,
          pb: 1,
          overflowY: 'auto',
          colorScheme: 'dark',
          scrollbarWidth: 'thin',
        }}
      >
        {MENU_GROUPS.map(({ title = '', entries }) => (
          <Stack key={title}>
            {title && (
              <Typography
                sx={{
                  px: 1.5,
                  pt: 1.5,
                  pb: 0.5,
                  color: colors.headingOnNavy,
                  fontSize: 11.5,
                  fontWeight: 700,
                  letterSpacing: 0.8,
                  textTransform: 'uppercase',
                }}
              >
                {title}
              </Typography>
            )}
            {entries.map(entry => (
              <MenuLink key={entry.path} {...entry} />
            ))}
          </Stack>
        ))}
      </Box>
      <AccountRow />
    </Stack>
  );
}
