// Closes two gaps between react-native-web and React Native.
import assetRegistry from '@react-native/assets-registry/registry';
import { TextInput } from 'react-native';
import { getAssetByID, registerAsset } from 'react-native-web/dist/modules/AssetRegistry';

// Metro registers images with React Native's registry, and react-native-web reads its own.
Object.assign(assetRegistry, { getAssetByID, registerAsset });

// The bottom sheet calls this, which react-native-web has only under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
