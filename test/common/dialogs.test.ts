import { confirmAction } from '@/lib/feedback'

test('a confirmation that another replaces resolves to false', async () => {
  const first = confirmAction({ title: 'Delete?', message: '', confirmLabel: 'Delete' })

  void confirmAction({ title: 'Discard?', message: '', confirmLabel: 'Discard' })

  await expect(first).resolves.toBe(false)
})
