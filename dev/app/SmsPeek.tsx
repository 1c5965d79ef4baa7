import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { z } from 'zod';

import { SEND_CODE } from '@/hooks/useSignIn';
import { queryClient } from '@/services/queryClient';
import { useSession } from '@/state/sessionStore';

import { functionsAddress, isBrowser } from './emulators';

const inboxSchema = z.object({ messages: z.array(z.object({ code: z.string() })) });

async function latestCode(mobile: string): Promise<string | undefined> {
  const response = await fetch(`${functionsAddress}/devInbox?mobile=${encodeURIComponent(mobile)}`);
  return inboxSchema.parse(await response.json()).messages[0]?.code;
}

/** Shows the code that the fake sender was given, where a phone would show the SMS. */
export function SmsPeek() {
  const [code, setCode] = useState<string>();

  useEffect(() => useSession.subscribe(() => setCode(undefined)), []);
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { options, state } = event.mutation;
        if (options.mutationKey?.[0] === SEND_CODE) void latestCode(state.variables).then(setCode);
      }),
    [],
  );

  if (!code) return null;
  return (
    <Pressable role="button" style={styles.message} onPress={() => setCode(undefined)}>
      <Text style={styles.words}>
        Test SMS: <Text testID="dev-sms-code">{code}</Text>
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    top: isBrowser ? 8 : 56,
    right: 16,
    padding: 14,
    borderRadius: 14,
    backgroundColor: '#1F2937',
  },
  words: { color: '#FFFFFF', fontSize: 16, fontWeight: '600' },
});
