const CHOICE_NOTE = String.raw`
## Opportunity cost

The cost of a choice is the value of the ==best alternative given up==, whether or not money changes hands. A year at university costs the fees *and* the wage I could have earned. Food doesn’t count, because I’d eat either way.

What is a sunk cost? :: One that can’t be recovered, so it shouldn’t affect the next decision

## The production frontier

The frontier shows the most that can be made with today’s resources. Points inside it waste something. It bows outwards because resources suit some jobs better than others, so each extra unit costs more than the last.

## Gains from trade

| Output per hour | Loaves | Cakes |
| --- | --- | --- |
| Asha | 12 | 6 |
| Ben | 4 | 4 |

Asha is better at both (**absolute advantage**). But a cake costs her 2 loaves and costs Ben only 1, so Ben has the **comparative advantage** in cakes. Both gain at any price between 1 and 2 loaves a cake.

> Decide at the margin: carry on while the next unit’s benefit is more than its cost.
`;

const MARKET_NOTE = String.raw`
## Shifts and movements

A change in a good’s own price is a movement **along** the curve. Anything else shifts it.

- **Demand:** income, tastes, prices of related goods, expectations
- **Supply:** input costs, technology, taxes, the number of sellers

Demand for an ==inferior== good falls as income rises, e.g. coach travel.

## Finding the equilibrium

With $Q_d = 120 - 10P$ and $Q_s = 20P$, set the two equal:

$$120 - 10P = 20P$$

So $P = 4$ and $Q = 80$. Put the price back into *both* equations as a check.

Demand and supply both rise. What happens? :: Quantity rises, but the price could go either way

## Price controls

A ceiling binds only below the equilibrium. At £3, buyers want 90 and sellers offer 60: a shortage of 30. Queues and falling quality then do the rationing that the price used to do.

A floor binds only above it, and leaves a surplus.
`;

const WELFARE_NOTE = String.raw`
## Surplus

Consumer surplus is the area ==below demand and above the price==. Producer surplus is the area above supply and below the price.

In last week’s market nobody buys at £12, and 80 are sold at £4:

$$CS = \tfrac{1}{2}(12 - 4)(80) = 320$$

## A tax of £3 a unit

Buyers now pay £6, sellers keep £3, and sales fall to 60.

| Surplus | No tax | With tax |
| --- | --- | --- |
| Buyers | 320 | 180 |
| Sellers | 160 | 90 |
| Government | 0 | 180 |

<!-- chart: bar -->

The total drops from 480 to 450. The missing 30 goes to nobody.

What is deadweight loss? :: The surplus lost on trades that no longer happen

## Limits

A competitive market maximises total surplus only if there are no externalities and both sides know what they are trading. Efficient doesn’t mean fair. **Use this to open the market failure essay.**
`;

const ELASTICITY_NOTE = String.raw`
## Price elasticity

If demand is elastic, a price rise ==lowers revenue==.

$$\varepsilon = \frac{\Delta Q / Q}{\Delta P / P}$$

| Price | Coffee | Tea |
| --- | --- | --- |
| £2 | 90 | 70 |
| £3 | 72 | 62 |
| £4 | 48 | 55 |

<!-- chart: bar -->

## The midpoint method

Divide each change by the **average** of its two values, so the answer is the same in both directions.

1. Coffee from £2 to £3: sales fall 22% and the price rises 40%, so $|\varepsilon| = 0.56$. Revenue rises from £180 to £216.
2. From £3 to £4: sales fall 40% and the price rises 29%, so $|\varepsilon| = 1.4$. Revenue falls to £192.

Where on a straight demand curve is revenue highest? :: At the midpoint, where $|\varepsilon| = 1$

## What makes demand elastic

- Close ==substitutes==: one brand of coffee, not coffee as a whole
- A large share of income
- Time to adjust

> Slope is not elasticity. A straight line has one slope but every elasticity.

- [x] Redo the midpoint example
- [ ] Questions 1 to 4 for Friday’s tutorial
`;

export const ECONOMICS_NOTES = [CHOICE_NOTE, MARKET_NOTE, WELFARE_NOTE, ELASTICITY_NOTE];
