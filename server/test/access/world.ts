import { createId } from '../../src/database/ids.ts'
import { suspendUser } from '../../src/modules/safety/suspensions.ts'
import { setPlan } from '../../src/modules/workspaces/team.ts'
import { createMessage } from '../support/chat.ts'
import { createInquiry } from '../support/inquiries.ts'
import { createLease, DEFAULT_LEASE_TERMS } from '../support/leases.ts'
import { createPhoto, createProperty, MANILA_CODE } from '../support/properties.ts'
import { DEFAULT_ANSWERS } from '../support/social.ts'
import { createLandlord, createMember, createModerator, createUser } from '../support/users.ts'

export const BILL_BODY = { items: [{ label: 'Rent', amountPhp: 5000 }], dueDate: '2027-03-05' }
export const SLOT_BODY = { startsAt: '2027-01-16T05:30:00Z', capacity: 3 }

/** Each record that a request can refer to. A factory obtains the others through `get`. */
function createFactories(server, get) {
  async function call(actorName, method, path, body) {
    const { api } = await get(actorName)
    return (await api[method](path, body).expect(200)).body
  }
  const post = (actorName, path, body) => call(actorName, 'post', path, body)
  const getId = async (name) => (await get(name)).id
  const getWorkspacePath = async () => `/workspaces/${await getId('workspace')}`
  const addProperty = async (status) =>
    createProperty(server, await get('owner'), { status, capacity: 5 })
  const addMember = async (role) => createMember(server, await getId('workspace'), role)
  const addLease = async (status) =>
    createLease(server, await getId('property'), await get('renter'), { status })
  const addInquiry = async (stage) =>
    createInquiry(server, await getId('property'), await get('renter'), { stage })
  const addBill = async () => post('owner', `/leases/${await getId('lease')}/bills`, BILL_BODY)

  async function addRoommate(name) {
    await call(name, 'put', '/me/lifestyle-profile', DEFAULT_ANSWERS)
    return get(name)
  }

  async function addRequest(senderName, recipientName) {
    const { connection } = await post(senderName, '/roommates/requests', {
      userId: await getId(recipientName)
    })
    return { id: connection.requestId }
  }

  async function addPayment(billId, method = 'qr') {
    return post('renter', `/bills/${billId}/payments`, { method })
  }

  function confirmPayment({ providerRef }) {
    return post('anonymous', '/webhooks/payment', { providerRef, status: 'succeeded' })
  }

  return {
    anonymous: async () => ({ api: server.api }),
    owner: () => createLandlord(server),
    renter: () => createUser(server),
    otherRenter: () => createUser(server),
    otherAdmin: () => createLandlord(server),
    moderator: () => createModerator(server),
    agent: () => addMember('agent'),
    viewer: () => addMember('viewer'),
    colleague: () => addMember('agent'),
    stranger: () => createUser(server, { idStatus: 'none' }),
    unique: async () => ({ name: createId(), email: `${createId()}@example.com` }),
    workspace: async () => setPlan(server.context, (await get('owner')).workspaceId, 'enterprise'),
    memberInvitation: async () =>
      post('owner', `${await getWorkspacePath()}/member-invitations`, {
        identifier: 'a@example.com',
        role: 'agent'
      }),
    property: () => addProperty('published'),
    draft: () => addProperty('draft'),
    propertyInReview: () => addProperty('review'),
    photo: async () => ({ fileName: (await get('property')).photos[0].split('/').at(-1) }),
    idImages: async () => {
      const createImage = async () => createPhoto(server, await get('stranger'), 'id_document')
      const [frontUrl, selfieUrl] = [await createImage(), await createImage()]
      return { frontUrl, selfieUrl, id: frontUrl.split('/').at(-1) }
    },
    idSubmission: async () => post('stranger', '/id-submissions', await get('idImages')),
    inquiry: () => addInquiry('inquiry'),
    approvedInquiry: () => addInquiry('approved'),
    slot: async () =>
      post('owner', `/properties/${await getId('property')}/viewing-slots`, SLOT_BODY),
    booking: async () => post('renter', `/viewing-slots/${await getId('slot')}/bookings`),
    lease: () => addLease('active'),
    unsignedLease: () => addLease('invited'),
    tenantInvitation: async () =>
      post('owner', `/properties/${await getId('property')}/tenant-invitations`, {
        identifier: 'b@example.com',
        ...DEFAULT_LEASE_TERMS
      }),
    conversation: async () =>
      post('renter', `/properties/${await getId('property')}/conversations`),
    message: async () =>
      createMessage(server, await get('owner'), await getId('conversation'), 'Hello'),
    faq: async () =>
      post('owner', `${await getWorkspacePath()}/faqs`, { question: 'Curfew?', answer: '10 PM' }),
    template: async () =>
      post('owner', `${await getWorkspacePath()}/templates`, { title: 'Hi', body: 'Hello' }),
    bill: addBill,
    payment: async () => addPayment(await getId('bill')),
    paidBill: async () => {
      await confirmPayment(await get('payment'))
      return get('bill')
    },
    surplusPayment: async () => {
      const firstPayment = await get('payment')
      await confirmPayment(await addPayment(await getId('bill'), 'wallet'))
      await confirmPayment(firstPayment)
      return firstPayment
    },
    roommate: () => addRoommate('stranger'),
    renterWithProfile: () => addRoommate('renter'),
    receivedRequest: async () => {
      await get('roommate')
      return addRequest('stranger', 'renterWithProfile')
    },
    sentRequest: async () => {
      await get('renterWithProfile')
      return addRequest('renter', 'roommate')
    },
    community: async () =>
      post('moderator', '/moderation/communities', {
        name: createId(),
        kind: 'area',
        cityCode: MANILA_CODE
      }),
    joinedCommunity: async () => {
      await call('renter', 'put', `/communities/${await getId('community')}/membership`)
      return get('community')
    },
    post: async () =>
      post('renter', `/communities/${await getId('joinedCommunity')}/posts`, { body: 'Hello' }),
    report: async () => {
      const subjectId = await getId('property')
      await post('stranger', '/reports', { subjectType: 'property', subjectId, reason: 'scam' })
      return server.context.db.selectOne('SELECT id FROM reports WHERE subject_id = ?', [subjectId])
    },
    suspendedUser: async () => {
      await suspendUser(server.context, await getId('stranger'), 'Scam')
      return get('stranger')
    }
  }
}

/** Returns `get(name)`, which creates each record of a new workspace on first use. */
export function createWorld(server) {
  const records = new Map()
  const factories = createFactories(server, get)
  function get(name) {
    if (!records.has(name)) records.set(name, factories[name]())
    return records.get(name)
  }
  return get
}
