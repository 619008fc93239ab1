interface VerificationCheck {
  label: string;
  /** The chip that adds rejectionReason to a rejection. */
  topic: string;
  rejectionReason: string;
}

export const VERIFICATION_CHECKS: VerificationCheck[] = [
  {
    label: 'Owner’s identity confirmed',
    topic: 'Identity',
    rejectionReason:
      'We could not confirm who you are. Check the name and contacts in your profile.',
  },
  {
    label: 'Owner may let this property',
    topic: 'Ownership',
    rejectionReason: 'We could not confirm that you may let this property.',
  },
  {
    label: 'Address matches the pin',
    topic: 'Address',
    rejectionReason: 'The pin does not match the address. Correct one of them.',
  },
  {
    label: 'Photos show this property',
    topic: 'Photos',
    rejectionReason: 'Add clear, recent photos of this property, inside and outside.',
  },
  {
    label: 'The price includes every charge',
    topic: 'Extra fees',
    rejectionReason: 'The price must include every charge. Remove the extra fees.',
  },
];
