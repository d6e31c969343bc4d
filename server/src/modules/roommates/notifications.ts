import type { NotificationTemplate } from '../notifications/delivery.ts'

export const requestReceivedTemplate: NotificationTemplate<{ name: string; score: number }> = {
  category: 'roommates',
  en: ({ name, score }) => ({
    title: `${name} wants to connect`,
    body: `Your match score is ${score}. Accept to start chatting.`
  }),
  fil: ({ name, score }) => ({
    title: `Gustong maki-connect ni ${name}`,
    body: `${score} ang match score ninyo. I-accept para makapag-chat.`
  })
}

export const requestAcceptedTemplate: NotificationTemplate<{ name: string }> = {
  category: 'roommates',
  en: ({ name }) => ({ title: `${name} accepted your request`, body: 'Say hello in your chat.' }),
  fil: ({ name }) => ({
    title: `In-accept ni ${name} ang request mo`,
    body: 'Mag-hello na sa chat ninyo.'
  })
}
