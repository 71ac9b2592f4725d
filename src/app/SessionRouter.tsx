import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { useSession } from '@/hooks/useAppContext';
import { SignedInNavigator, SignedOutNavigator } from '@/navigation/StackNavigators';
import { useAppTheme } from '@/theme/theme';
import { OwnerProvider } from './OwnerProvider';

/** The launch screen until the stored session has been read, then the session's navigator. */
export function SessionRouter(): ReactElement {
  const { colors } = useAppTheme();
  const ownerId = useSession((state) => state.ownerId);
  if (ownerId === undefined) {
    return (
      <View style={[styles.launch, { backgroundColor: colors.header }]}>
        <BrandMark size={96} />
      </View>
    );
  }
  if (ownerId === null) return <SignedOutNavigator />;
  return (
    <OwnerProvider key={ownerId} ownerId={ownerId}>
      <SignedInNavigator />
    </OwnerProvider>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
