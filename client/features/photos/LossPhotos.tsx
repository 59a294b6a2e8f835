import { LIMITS } from '@retail-loss/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '@/components/Layout';
import { StatusPill } from '@/components/Marks';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/constants/theme';
import { retryProblems } from '@/db/outbox';
import type { LocalPhoto } from '@/db/photos';
import { useWorkspace } from '@/store/workspace';
import { PhotoPicture } from './PhotoPicture';
import { PhotoViewer } from './PhotoViewer';

/** A loss's photos, each of which opens full screen, and a retry for those that failed. */
export function LossPhotos({ photos }: { photos: readonly LocalPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { db } = useWorkspace();
  const [viewed, setViewed] = useState<number | null>(null);
  const failed = photos.filter(({ uploadState }) => uploadState === 'error');
  const failedIds = failed.map(({ id }) => id);
  const retry = useMutation({ mutationFn: () => retryProblems(db, failedIds) });
  const refusal = failed[0]?.refusal ?? 'internal';

  return (
    <>
      <Grid narrow={LIMITS.photosPerLoss} wide={LIMITS.photosPerLoss}>
        {photos.map((photo, index) => {
          const label = t('capture.photo.position', { position: index + 1, total: photos.length });
          return (
            <Touchable
              key={photo.id}
              label={label}
              onPress={() => setViewed(index)}
              style={styles.tile}
            >
              <PhotoPicture photo={photo} label={label} view="cropped" />
              {photo.uploadState !== 'uploaded' && (
                <View style={styles.state}>
                  {photo.uploadState === 'error' ? (
                    <StatusPill tone="danger" label={t('capture.photo.failed')} />
                  ) : (
                    <StatusPill tone="warning" label={t('capture.photo.waiting')} />
                  )}
                </View>
              )}
            </Touchable>
          );
        })}
      </Grid>
      {failed.length > 0 && (
        <Notice
          tone="danger"
          text={t(`errors.${refusal}`)}
          action={{ label: t('capture.photo.retry'), onPress: retry.mutate }}
        />
      )}
      <ErrorNotice error={retry.error} />
      {viewed !== null && (
        <PhotoViewer photos={photos} first={viewed} onClose={() => setViewed(null)} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  state: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    maxWidth: '90%',
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
