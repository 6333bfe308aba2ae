import ExpandMore from '@mui/icons-material/ExpandMore';
import { Box, Button, Divider, Link, Menu, MenuItem, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { useMe } from '../hooks/useMe';
import { useNow } from '../hooks/useNow';
import { PHONE_APP_PATH } from '../pages/account/PhoneAppGuide';
import { SIGN_OUT_LINK } from '../pages/account/SignOutPage';
import { trialLeft } from '../pages/billing/subscriptionInWords';

export function TopBar(): ReactElement {
  const { user, company } = useMe();
  const now = useNow();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  return (
    <Stack
      component="header"
      direction="row"
      spacing={1.5}
      sx={{
        gridColumn: '1 / -1',
        alignItems: 'center',
        height: 56,
        pl: 2.5,
        pr: 1.5,
        bgcolor: 'background.paper',
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      {company.logoUrl && (
        <Box component="img" src={company.logoUrl} alt="" sx={{ maxHeight: 36, maxWidth: 120 }} />
      )}
      <Typography noWrap sx={{ flex: 1, fontWeight: 600 }}>
        {company.name}
      </Typography>
      {company.subscriptionStatus === 'trial' && (
        <Link
          component={RouterLink}
          to="/billing"
          variant="body2"
          sx={{ display: { xs: 'none', sm: 'block' } }}
        >
          Trial: {trialLeft(company, now)}
        </Link>
      )}
      <Button
        color="inherit"
        aria-haspopup="menu"
        endIcon={<ExpandMore />}
        onClick={(event) => setAnchor(event.currentTarget)}
      >
        <Typography variant="body2" component="span" noWrap sx={{ maxWidth: 160 }}>
          {user.fullName}
        </Typography>
      </Button>
      <Menu anchorEl={anchor} open={anchor !== null} onClose={() => setAnchor(null)}>
        <Typography component="li" role="none" variant="body2" color="textSecondary" sx={{ px: 2, py: 1 }}>
          {user.email}
        </Typography>
        <Divider component="li" />
        <MenuItem component="a" href={PHONE_APP_PATH} target="_blank">
          Open the phone app
        </MenuItem>
        <MenuItem component={RouterLink} {...SIGN_OUT_LINK} onClick={() => setAnchor(null)}>
          Sign out
        </MenuItem>
      </Menu>
    </Stack>
  );
}
