import { View } from 'react-native';

import { useColors } from '@/theme/useColors';

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().line }} />;
