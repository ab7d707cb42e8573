import { Dimensions } from 'react-native';

// react-native-web always reports a font scale of 1. `?fontScale=1.3` overrides it.
const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
const getDimensions = Dimensions.get;

Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
