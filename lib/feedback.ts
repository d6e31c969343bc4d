import { AccessibilityInfo } from 'react-native'

import Toast from 'react-native-toast-message'
import { create } from 'zustand'

import type { IconName } from '@/constants/icons'
import { getErrorCode } from '@/lib/api/errors'
import { playSuccessHaptic } from '@/lib/haptics'
import { i18n, translateErrorCode } from '@/lib/i18n'

type Confirmation = {
  title: string
  message: string
  confirmLabel: string
  isDestructive?: boolean
}

export type MenuAction = {
  label: string
  icon: IconName
  isDestructive?: boolean
  isSelected?: boolean
  onPress: () => void
}

type DialogState = {
  confirmation?: Confirmation & { resolve: (isConfirmed: boolean) => void }
  menu?: { title: string; actions: MenuAction[] }
}

export const useDialogStore = create<DialogState>(() => ({}))

function showToast(type: 'success' | 'error' | 'offline', title: string, detail?: string): void {
  Toast.show({ type, text1: title, text2: detail })
  // A phone's screen reader does not read a view when it appears.
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title)
}

export function hideToast(): void {
  Toast.hide()
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic()
  showToast('success', message)
}

export function showErrorToast(message: string): void {
  showToast('error', message)
}

export function showOfflineToast(): void {
  showToast('offline', i18n.t('offline.toastTitle'), i18n.t('offline.toastBody'))
}

export function showRequestError(error: unknown): void {
  const code = getErrorCode(error)
  if (code === 'offline') showOfflineToast()
  else showErrorToast(translateErrorCode(code))
}

/** Closes the open menu or confirmation. The confirmation resolves to false. */
export function dismissDialogs(): void {
  useDialogStore.getState().confirmation?.resolve(false)
  useDialogStore.setState({}, true)
}

/** Resolves to true when the user confirms. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  dismissDialogs()
  return new Promise((resolve) =>
    useDialogStore.setState({ confirmation: { ...confirmation, resolve } })
  )
}

/** Skips `false` entries, so that a caller can write `canEdit && { ... }`. */
export function showActionMenu(title: string, actions: (MenuAction | false)[]): void {
  useDialogStore.setState({
    menu: { title, actions: actions.filter((action) => action !== false) }
  })
}
