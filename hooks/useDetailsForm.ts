import { displayNameField, homeZipField } from '@goodround/contract/schemas';
import Joi from 'joi';
import { editUser } from '@/api/account';
import { useUser } from '@/stores/session';
import { useCheckedForm, type Form } from './useCheckedForm';

export interface Details {
  displayName: string;
  homeZip: string;
}

const detailsSchema = Joi.object<Details>({
  displayName: displayNameField.required(),
  homeZip: homeZipField.required(),
});

export function useDetailsForm(onDone: () => void): Form<Details> {
  const user = useUser();
  return useCheckedForm({
    defaults: { displayName: user?.displayName ?? '', homeZip: user?.homeZip ?? '' },
    schema: detailsSchema,
    save: editUser,
    onDone,
  });
}
