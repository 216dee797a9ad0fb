const OFFER_NOTE = `
## What counts as an offer

An offer shows a willingness to be bound on stated terms as soon as they are accepted. The test is ==objective==: how would it look to a reasonable person? (*Smith v Hughes*, 1871)

| Situation | Offer? | Case |
| --- | --- | --- |
| Shop window | No | *Fisher v Bell* |
| Small ad | No | *Partridge v Crittenden* |
| Promise of a reward | Yes | *Carlill* |

The first two are only **invitations to treat**, so it is the customer who makes the offer.

Why was the advert in *Carlill* more than a sales puff? :: The company said that it had deposited £1,000 to show its sincerity

## How an offer ends

- **Counter-offer:** destroys the original (*Hyde v Wrench*). Asking for information doesn’t (*Stevenson v McLean*).
- **Revocation:** any time before acceptance, but it must reach the offeree (*Byrne v Van Tienhoven*).
- **Lapse:** after a reasonable time (*Ramsgate Victoria Hotel v Montefiore*).
`;

const ACCEPTANCE_NOTE = `
## Acceptance

Acceptance must match the offer exactly and be communicated. The offeror can’t treat ==silence== as agreement: *Felthouse v Bindley* (1862).

In a battle of the forms, the last terms sent and not objected to usually win: *Butler Machine Tool v Ex-Cell-O* (1979).

## The postal rule

When is a posted acceptance complete? :: On posting, even if it arrives late: *Adams v Lindsell* (1818)

1. Post must be a reasonable way to reply.
2. The offeror can exclude the rule, e.g. by requiring notice in writing: *Holwell Securities v Hughes*.
3. It doesn’t cover instant messages, which take effect on receipt: *Entores*.
4. It never covers revocations.

## Problem questions

Draw a timeline first. Label each message as an invitation, offer, counter-offer, revocation or acceptance, and mark when it took effect.

> Seminar question: when is an email sent at 11 pm received? See *Brinkibon* on business practice and who should bear the risk.
`;

const INTENTION_NOTE = `
## Family and friends

Domestic agreements are presumed ==not to be binding==. In *Balfour v Balfour* (1919), a husband’s promise of £30 a month could not be enforced.

Why was *Merritt v Merritt* decided differently? :: The couple had already separated, and he put the promise in writing

Serious reliance also rebuts the presumption: in *Parker v Clark* a couple sold their house to move in with relatives.

## Business

Here the presumption is reversed, and it is hard to shift.

- *Edwards v Skyways*: calling a payment “ex gratia” was not enough
- *Rose & Frank v Crompton*: a clear honour clause was
- *Blue v Ashley*: a £15m bonus promised over drinks was only banter

## Certainty

The court won’t write the bargain for the parties. “On hire-purchase terms” was too vague in *Scammell v Ouston*, but earlier dealings filled the gaps in *Hillas v Arcos*.
`;

const CONSIDERATION_NOTE = `
## Consideration

Each side must give something for the other’s promise, unless it is made by deed. It must be sufficient but need not be ==adequate==: chocolate wrappers counted in *Chappell v Nestlé*.

Is past consideration good? :: No (*Re McArdle*), unless the act was requested and payment was understood (*Pao On*)

## Existing duties

| Case | Extra pay? | Why |
| --- | --- | --- |
| *Stilk v Myrick* | No | Already bound |
| *Hartley v Ponsonby* | Yes | Went beyond the duty |
| *Williams v Roffey* | Yes | ==Practical benefit== |

*Roffey* covers promises to pay **more**, and only without duress. Part payment still doesn’t discharge a debt: *Foakes v Beer*, *Re Selectmove*.

> Essay point: why should paying more differ from accepting less? The Supreme Court left it open in *Rock Advertising* (2018).

- [x] Read *Williams v Roffey*
- [ ] Read *High Trees* for Friday’s seminar
`;

export const LAW_NOTES = [OFFER_NOTE, ACCEPTANCE_NOTE, INTENTION_NOTE, CONSIDERATION_NOTE];
