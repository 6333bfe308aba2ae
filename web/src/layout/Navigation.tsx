import AssignmentOutlined from '@mui/icons-material/AssignmentOutlined';
import BusinessOutlined from '@mui/icons-material/BusinessOutlined';
import ChecklistOutlined from '@mui/icons-material/ChecklistOutlined';
import ContactsOutlined from '@mui/icons-material/ContactsOutlined';
import CreditCardOutlined from '@mui/icons-material/CreditCardOutlined';
import DescriptionOutlined from '@mui/icons-material/DescriptionOutlined';
import GroupOutlined from '@mui/icons-material/GroupOutlined';
import Inventory2Outlined from '@mui/icons-material/Inventory2Outlined';
import NotificationsOutlined from '@mui/icons-material/NotificationsOutlined';
import { Box, ButtonBase, Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { useMe } from '../hooks/useMe';
import { LIVE } from '../store/api';
import { useAlertsQuery } from '../store/stockApi';
import { fillOf } from '../theme/fill';

const PLACES = [
  { to: '/jobs', label: 'Jobs', Icon: AssignmentOutlined },
  { to: '/clients', label: 'Clients', Icon: ContactsOutlined },
  { to: '/products', label: 'Products', Icon: Inventory2Outlined },
  { to: '/forms', label: 'Forms', Icon: ChecklistOutlined },
  { to: '/alerts', label: 'Alerts', Icon: NotificationsOutlined },
  { to: '/reports', label: 'Reports', Icon: DescriptionOutlined },
  { to: '/company', label: 'Company', Icon: BusinessOutlined, adminOnly: true },
  { to: '/users', label: 'Users', Icon: GroupOutlined, adminOnly: true },
  { to: '/billing', label: 'Billing', Icon: CreditCardOutlined },
];

/** A column on a wide screen and rows on a narrow one, in the company's second colour. */
export function Navigation(): ReactElement {
  const { user, company } = useMe();
  const unacknowledged = useAlertsQuery({ limit: 1 }, LIVE).data?.unacknowledged ?? 0;
  const fill = fillOf(company.secondaryColor);
  const link = {
    justifyContent: 'start',
    gap: { xs: 0.75, md: 1.5 },
    flexShrink: 0,
    minHeight: 44,
    px: { xs: 1.25, md: 1.5 },
    borderRadius: 1,
    typography: 'body2',
    '&:hover, &.active': { backgroundColor: fill.pressed },
    '&.active': { fontWeight: 600, boxShadow: { xs: 'inset 0 -3px 0', md: 'inset 3px 0 0' } },
    '&.Mui-focusVisible': { outlineColor: fill.text, outlineOffset: -2 },
  };
  return (
    <Box component="nav" aria-label="Office" sx={{ bgcolor: fill.colour, color: fill.text, minWidth: 0 }}>
      <Box
        sx={{
          position: 'sticky',
          top: 0,
          display: 'flex',
          flexDirection: { md: 'column' },
          gap: { md: 0.5 },
          p: { xs: 0.75, md: 1.5 },
          flexWrap: 'wrap',
        }}
      >
        {PLACES.filter(({ adminOnly }) => !adminOnly || user.role === 'admin').map(({ to, label, Icon }) => (
          <ButtonBase key={to} component={NavLink} to={to} sx={link}>
            <Icon fontSize="small" sx={{ display: { xs: 'none', md: 'block' } }} />
            {label}
            {to === '/alerts' && unacknowledged > 0 && (
              <Chip
                component="span"
                color="warning"
                label={unacknowledged}
                sx={{ ml: 'auto', cursor: 'inherit', height: 20 }}
              />
            )}
          </ButtonBase>
        ))}
      </Box>
    </Box>
  );
}
