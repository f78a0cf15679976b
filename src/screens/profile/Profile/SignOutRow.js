import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Notice, Sheet } from '../../../components';
import { useSignOut } from '../../../hooks/useAuth';
import { useDraftEntries } from '../../../hooks/useDrafts';

export function SignOutRow() {
  const { t } = useTranslation();
  const draftCount = useDraftEntries().length;
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" />}
        title={t('signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <Sheet
          icon="logout"
          title={t('signOut.title')}
          message={t('signOut.message')}
          onClose={() => setIsConfirming(false)}
        >
          {draftCount > 0 ? (
            <Notice
              icon="cloud-upload-outline"
              tone="warning"
              title={t('signOut.draftCount', { count: draftCount })}
              message={t('signOut.draftWarning')}
            />
          ) : null}
          <Button
            label={t('signOut.confirm')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
        </Sheet>
      ) : null}
    </>
  );
}
