const SUMMARY_NOTE = String.raw`
## Centre

The ==median== resists outliers. The mean is pulled towards the long tail, so it is usually the larger of the two in right-skewed data such as incomes.

Our class’s journeys to campus have the same shape:

| Minutes | Students |
| --- | --- |
| 0–10 | 14 |
| 10–20 | 31 |
| 20–30 | 19 |
| 30–40 | 9 |
| 40–50 | 4 |

<!-- chart: histogram -->

## Spread

$$s^2 = \frac{1}{n - 1} \sum_{i=1}^{n} (x_i - \bar{x})^2$$

The standard deviation $s$ is in the data’s own units. Adding a constant leaves it unchanged, and doubling every value doubles it.

When does a box plot show a point as an outlier? :: When it is more than 1.5 × IQR beyond the nearer quartile

> Plot the data before summarising it.
`;

const SAMPLING_NOTE = String.raw`
## Sampling distributions

A **parameter** describes the population and is fixed. A **statistic** describes a sample and changes from one sample to the next, so it has a distribution of its own.

What is the standard error of the mean? :: $\dfrac{\sigma}{\sqrt{n}}$

## Central limit theorem

For independent draws from a population with finite variance, the sample mean is ==approximately normal== once $n$ is large. It says nothing about the shape of the data themselves. Thirty is only a rule of thumb: skewed data need more.

## Worked example

Bags of flour have $\mu = 500$ g and $\sigma = 12$ g. How likely is it that 36 bags average under 496 g?

1. The standard error is $12 / 6 = 2$
2. Standardise: $z = (496 - 500) / 2 = -2$
3. From the table, $P(Z < -2) = 0.023$

**My mistake in the lab:** I divided by $\sigma$, which answers the question for a single bag.
`;

const ESTIMATOR_NOTE = String.raw`
## Bias and variance

An estimator is ==unbiased== if its expected value equals the parameter. It is right on average, not every time.

$$\text{MSE} = \text{Var}(\hat{\theta}) + \text{Bias}(\hat{\theta})^2$$

So a slightly biased estimator can beat an unbiased one if it varies much less.

- **Efficient:** the least variance among unbiased estimators
- **Consistent:** converges in probability to the parameter as $n$ grows

Why does the sample variance divide by $n - 1$? :: The data are closer to their own mean than to $\mu$, so dividing by $n$ underestimates

## Maximum likelihood

Choose the value that makes the observed data most probable. For $k$ successes in $n$ trials:

1. Write the likelihood, $L \propto p^k (1 - p)^{n - k}$
2. Take logs, differentiate and set to zero
3. Solve to get $\hat{p} = k / n$

Check that the second derivative is negative. It carries a mark.
`;

const INTERVAL_NOTE = String.raw`
## Confidence intervals

The 95% describes ==the method==, not one result: in the long run, 95 in 100 such intervals contain the true mean.

$$\bar{x} \pm z \frac{\sigma}{\sqrt{n}}$$

| Confidence | z |
| --- | --- |
| 90% | 1.645 |
| 95% | ==1.96== |
| 99% | 2.576 |

With $\bar{x} = 72$, $\sigma = 10$ and $n = 100$, the 95% interval is 70.04 to 73.96.

What changes when $\sigma$ is unknown? :: Use $s$, and the $t$ distribution with $n - 1$ degrees of freedom

## Sample size

Four times the sample halves the width. For a margin of error $E$, take $n = (z \sigma / E)^2$ and always round **up**. A margin of 1 in the example needs 385.

## Before the exam

- [x] Make a formula sheet
- [ ] Practise reading the t table
- [ ] Do the 2025 paper against the clock
`;

export const STATISTICS_NOTES = [SUMMARY_NOTE, SAMPLING_NOTE, ESTIMATOR_NOTE, INTERVAL_NOTE];
