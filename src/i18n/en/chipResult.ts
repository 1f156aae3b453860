export const chipResult = {
  title: 'Your chip',
  name: 'Name',
  birthDate: 'Date of birth',
  nationality: 'Nationality',
  documentNumber: 'Document number',
  expires: 'Expires',
  expired: 'Expired',
  portrait: 'Photo from the chip',
  notStated: 'Not stated',
  noPortrait: 'Photo cannot be shown',
  verdicts: { genuine: 'Genuine', unknown_issuer: 'Issuer unknown', tampered: 'Tampered' },
  why: {
    genuine: 'Why it is genuine',
    unknown_issuer: 'Why the issuer is unknown',
    tampered: 'Why it cannot be trusted',
  },
  notices: {
    tampered: {
      title: 'Do not rely on these details',
      body: 'This chip failed a security check. If the document is yours, ask the office that issued it.',
    },
    unknown_issuer: {
      title: 'We cannot confirm who issued it',
      body: 'This does not mean that it is false. An app update may bring the issuer’s certificate.',
    },
    incomplete: {
      title: 'The copy check did not finish',
      body: 'Read the chip again. A copy never finishes this check, but neither do a few genuine chips.',
    },
    expired: {
      title: 'This document has expired',
      body: 'Businesses may not accept it.',
    },
  },
  checks: {
    signature_trusted: {
      title: 'Signed by {{country}}',
      body: 'The signature matches the issuer’s certificate',
    },
    signature_untrusted: {
      title: 'Signer not recognised',
      body: 'None of this app’s certificates for {{country}} vouches for the signature',
    },
    signature_invalid: {
      title: 'The signature is not valid',
      body: 'It does not match the data it is meant to cover',
    },
    hashes_valid: { title: 'Nothing was changed', body: 'The data read matches what was signed' },
    hashes_invalid: {
      title: 'The data was changed',
      body: 'The data read differs from what was signed',
    },
    hashes_unproven: {
      title: 'Changes cannot be ruled out',
      body: 'The data matches a signature that is not confirmed',
    },
    clone_active_authentication: {
      title: 'Original chip',
      body: 'It signed a fresh challenge with a key that cannot be copied (Active Authentication)',
    },
    clone_chip_authentication: {
      title: 'Original chip',
      body: 'It proved that it holds a key that cannot be copied (Chip Authentication)',
    },
    clone_pace_cam: {
      title: 'Original chip',
      body: 'While unlocking, it proved that it holds a key that cannot be copied (PACE-CAM)',
    },
    clone_unproven: {
      title: 'Copy check not conclusive',
      body: 'The chip answered correctly, but that counts only when the other checks pass',
    },
    clone_not_supported: {
      title: 'No copy check on this chip',
      body: 'Like many older chips, it cannot prove that it is not a copy',
    },
    clone_incomplete: {
      title: 'Copy check incomplete',
      body: 'The chip did not prove that it is the original',
    },
    clone_failed: {
      title: 'The chip may be a copy',
      body: 'It could not prove that it holds the original’s key',
    },
  },
  save: 'Save to log',
  saveFailed: {
    title: 'The read was not saved',
    body: 'The log could not be written. Free some storage and try again.',
    leave: 'Leave without saving',
  },
};
