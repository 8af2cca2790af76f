import {
  Box,
  ButtonBase,
  CircularProgress,
  FormControl,
  FormHelperText,
  IconButton,
  InputLabel,
  Stack,
} from '@mui/material';
import { getThumbnailUrl, mediaEndpoints } from '@pasyal/core/contracts/media';
import { useMutation } from '@tanstack/react-query';
import { ImagePlus, Star, X } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { getApiUrl, uploadFile } from '../api/callEndpoint';
import { getErrorMessage } from '../api/getErrorMessage';
import { WIDE_STYLE, type InputProps } from './inputs';
import { colors } from '../theme';

export const IMAGE_UPLOAD_KEY = ['uploadImage'];

const TILE_STYLE = { position: 'relative', width: 124, height: 124, borderRadius: '16px' };
const TILE_BUTTON_STYLE = {
  position: 'absolute',
  top: 6,
  boxShadow: 1,
  '&, &:hover': { bgcolor: colors.white },
};

interface PreviewProps {
  url: string;
  name: string;
  onRemove: () => void;
  onMoveFirst?: () => void;
}

function ImagePreview({ url, name, onRemove, onMoveFirst }: PreviewProps): ReactElement {
  return (
    <Box sx={TILE_STYLE}>
      <Box
        component="img"
        src={getApiUrl(getThumbnailUrl(url))}
        alt={name}
        sx={{
          ...TILE_STYLE,
          objectFit: 'contain',
          bgcolor: colors.muted,
          border: 1,
          borderColor: 'divider',
        }}
      />
      {onMoveFirst && (
        <IconButton
          size="small"
          title="Show first"
          aria-label={`Show ${name} first`}
          onClick={onMoveFirst}
          sx={{ ...TILE_BUTTON_STYLE, left: 6 }}
        >
          <Star size={16} />
        </IconButton>
      )}
      <IconButton
        size="small"
        title="Remove"
        aria-label={`Remove ${name}`}
        onClick={onRemove}
        sx={{ ...TILE_BUTTON_STYLE, right: 6 }}
      >
        <X size={16} />
      </IconButton>
    </Box>
  );
}

interface UploadButtonProps {
  isMultiple: boolean;
  isUploading: boolean;
  onFiles: (files: File[]) => void;
}

function UploadButton({ isMultiple, isUploading, onFiles }: UploadButtonProps): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <ButtonBase
        disabled={isUploading}
        onClick={() => fileInputRef.current?.click()}
        onDragOver={event => event.preventDefault()}
        onDrop={event => {
          event.preventDefault();
          onFiles([...event.dataTransfer.files]);
        }}
        sx={{
          ...TILE_STYLE,
          flexDirection: 'column',
          gap: 1,
          border: `1.5px dashed ${colors.borderStrong}`,
          bgcolor: colors.background,
          color: colors.royalBlue,
          typography: 'button',
          '&:hover': { bgcolor: colors.selected },
        }}
      >
        {isUploading ? <CircularProgress size={24} aria-hidden /> : <ImagePlus />}
        {isUploading ? 'Uploading' : 'Add image'}
      </ButtonBase>
      <input
        ref={fileInputRef}
        type="file"
        accept="image/jpeg,image/png,image/webp"
        multiple={isMultiple}
        hidden
        onChange={({ target }) => {
          onFiles([...(target.files ?? [])]);
          // Lets the same file be chosen again after a failed upload.
          target.value = '';
        }}
      />
    </>
  );
}

interface FieldProps extends Pick<InputProps, 'label' | 'helperText' | 'isWide'> {
  urls: string[];
  maxCount: number;
  onAdd: (url: string) => void;
  onChange: (urls: string[]) => void;
}

function ImageField({
  label,
  helperText,
  isWide,
  urls,
  maxCount,
  onAdd,
  onChange,
}: FieldProps): ReactElement {
  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: async (files: File[]) => {
      for (const file of files.slice(0, maxCount - urls.length))
        onAdd((await uploadFile(mediaEndpoints.uploadImage, {}, file)).url);
    },
  });

  return (
    <FormControl component="fieldset" error={upload.isError} sx={isWide ? WIDE_STYLE : undefined}>
      <InputLabel component="legend">{label}</InputLabel>
      <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap' }}>
        {urls.map((url, index) => (
          <ImagePreview
            key={url}
            url={url}
            name={`image ${index + 1}`}
            onRemove={() => onChange(urls.toSpliced(index, 1))}
            onMoveFirst={index > 0 ? () => onChange([url, ...urls.toSpliced(index, 1)]) : undefined}
          />
        ))}
        {urls.length < maxCount && (
          <UploadButton
            isMultiple={maxCount > 1}
            isUploading={upload.isPending}
            onFiles={upload.mutate}
          />
        )}
      </Stack>
      <FormHelperText aria-live="polite">
        {upload.isError ? getErrorMessage(upload.error) : (helperText ?? 'JPEG, PNG or WebP')}
      </FormHelperText>
    </FormControl>
  );
}

type Props = Pick<InputProps, 'source' | 'label' | 'helperText' | 'isWide'>;

/** Uploads an image as soon as it is chosen, and holds its URL or null. */
export function ImageInput({ source, ...props }: Props): ReactElement {
  const { field } = useController({ name: source });
  const urls = field.value ? [field.value as string] : [];
  return (
    <ImageField
      {...props}
      urls={urls}
      maxCount={1}
      onAdd={field.onChange}
      onChange={() => field.onChange(null)}
    />
  );
}

export function ImageListInput({ source, ...props }: Props & { maxCount: number }): ReactElement {
  const { field } = useController({ name: source });
  const { getValues } = useFormContext();
  // Reads the current value, because the list can change while an upload is in progress.
  const addUrl = (url: string): void =>
    field.onChange([...new Set([...(getValues(source) as string[]), url])]);
  return (
    <ImageField
      {...props}
      isWide
      urls={field.value as string[]}
      onAdd={addUrl}
      onChange={field.onChange}
    />
  );
}
