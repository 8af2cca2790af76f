import { Avatar, Box, Stack, Typography } from '@mui/material';
import type { Brand } from '@pasyal/core/contracts/brands';
import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import { getInitials } from '@pasyal/core/rules/text';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { getApiUrl } from '../api/callEndpoint';
import { colors } from '../theme';

const AVATAR_STYLE = { borderRadius: '12px', fontSize: 14, fontWeight: 800 };

function getImageSource(imageUrl?: string | null): string | undefined {
  return imageUrl ? getApiUrl(getThumbnailUrl(imageUrl)) : undefined;
}

/** Shows the image at `imageUrl`, or `Icon` if there is none. */
export function Thumbnail({
  imageUrl,
  Icon,
}: {
  imageUrl?: string | null;
  Icon: LucideIcon;
}): ReactElement {
  return (
    <Avatar
      aria-hidden
      alt=""
      src={getImageSource(imageUrl)}
      sx={{ ...AVATAR_STYLE, bgcolor: colors.selected, color: colors.royalBlue }}
    >
      <Icon size={20} />
    </Avatar>
  );
}

export function BrandLogo({ brand }: { brand: Omit<Brand, 'id'> }): ReactElement {
  return (
    <Avatar
      aria-hidden
      alt=""
      src={getImageSource(brand.logoUrl)}
      sx={{ ...AVATAR_STYLE, bgcolor: brand.color, color: colors.white }}
    >
      {getInitials(brand.name)}
    </Avatar>
  );
}

interface Props {
  name: ReactNode;
  detail?: ReactNode;
  image?: ReactNode;
}

/** A table cell's main text, with an optional second line and image. */
export function RecordName({ name, detail, image }: Props): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      {image}
      <Box sx={{ minWidth: 0, maxWidth: 360 }}>
        <Typography variant="inherit" noWrap>
          {name}
        </Typography>
        {detail && (
          <Typography variant="caption" component="p" color="textSecondary" noWrap>
            {detail}
          </Typography>
        )}
      </Box>
    </Stack>
  );
}
