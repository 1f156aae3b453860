export const camera = {
  starting: 'Starting the camera…',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  denied: {
    title: 'Camera access is off',
    body: 'Sigilo needs the camera for this step. What it sees stays on this phone.',
    allow: 'Allow the camera',
  },
  unavailable: {
    title: 'The camera is not available',
    body: 'Another app may be using it. Close that app and try again.',
  },
};
