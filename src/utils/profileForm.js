import { object, string } from 'yup';

import { parsePinCode } from './identifiers';
import { createMessage, createRequiredTextSchema, pinCodeSchema } from './validation';

export function createProfileSchema(textLimits) {
  return object({
    role: string().required(createMessage('role_required')),
    name: createRequiredTextSchema(textLimits.name, 'name_required'),
    businessName: string().when('role', {
      is: 'dealer',
      then: () => createRequiredTextSchema(textLimits.name, 'business_name_required'),
    }),
    pinCode: pinCodeSchema,
    city: createRequiredTextSchema(textLimits.name, 'city_required'),
  });
}

/** Converts valid form values to the editable fields of the API's profile. */
export function buildProfileDetails({ role, name, businessName, pinCode, city }) {
  return {
    name,
    city,
    pinCode: parsePinCode(pinCode),
    businessName: role === 'dealer' ? businessName : undefined,
  };
}
