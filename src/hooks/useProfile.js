import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDraftQueue } from '../contexts/DraftQueueContext';
import { useSession } from '../contexts/SessionContext';
import { createProfile, deleteProfile, updateProfile } from '../services/profileService';
import { queryKeys } from './queryKeys';

function useProfileMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (profile) => queryClient.setQueryData(queryKeys.profile, profile),
  });
}

export function useCreateProfile() {
  return useProfileMutation(createProfile);
}

export function useUpdateProfile() {
  return useProfileMutation(updateProfile);
}

export function useDeleteProfile({ onDeleted }) {
  const draftQueue = useDraftQueue();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: deleteProfile,
    onSuccess: async () => {
      await draftQueue.removeAllDrafts();
      await endSession();
      onDeleted();
    },
  });
}
