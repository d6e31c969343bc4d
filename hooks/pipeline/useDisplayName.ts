import { useTranslation } from 'react-i18next'

/** Returns a function that names a user; an account that is deleted has an empty name. */
export function useDisplayName(): (name: string) => string {
  const { t } = useTranslation()
  return (name) => name || t('deletedUser')
}
