const ATTENTION_NOTE = `
## Selective attention

In Cherry’s (1953) ==dichotic listening== task, people repeated the message in one ear. In the other they noticed a change of voice, but not a change of language.

| Theory | Unattended input is |
| --- | --- |
| Broadbent (1958) | Blocked before meaning |
| Treisman (1964) | Weakened |
| Deutsch & Deutsch (1963) | Fully analysed |

Why is hearing your own name a problem for Broadbent? :: The ignored message must have been processed for meaning (Moray, 1959)

Lavie’s **load theory** reconciles them: selection is early when the task is perceptually demanding, and late when it leaves spare capacity.

## Looking without seeing

- **Inattentional blindness:** about half of those counting passes missed the gorilla (Simons & Chabris, 1999)
- **Change blindness:** a brief blank between two pictures hides large changes (Rensink et al., 1997)
`;

const WORKING_MEMORY_NOTE = `
## Baddeley and Hitch (1974)

Short-term memory is several systems, not one store.

- The ==phonological loop== holds about two seconds of speech
- The **visuospatial sketchpad** holds shapes and locations
- The **central executive** directs attention
- The **episodic buffer**, added in 2000, binds them to long-term memory

## Evidence

1. Two verbal tasks interfere more than a verbal and a visual one.
2. Letters that sound alike are harder to recall in order, even when read.
3. Patient KF had a very short auditory span but normal long-term learning.

What is the word-length effect? :: We recall more short words than long ones, as they are quicker to rehearse

## Evaluation

The executive is the most important part and the least specified. Capacity is disputed too: Miller (1956) said about seven chunks, but Cowan (2001) finds about four once rehearsal is prevented.
`;

const ENCODING_NOTE = `
## Kinds of long-term memory

Tulving (1972) separated ==episodic== memory for events from semantic memory for facts. Both are declarative, unlike skills.

After surgery on both medial temporal lobes, HM could form almost no new memories of events. Yet his mirror drawing improved each day, so procedural memory must rely on other structures.

## Levels of processing

Craik and Tulving (1975) asked one question about each word, then gave a surprise test.

| Question | Level | Recognition |
| --- | --- | --- |
| In capitals? | Visual | Worst |
| Does it rhyme? | Sound | Better |
| Fits the sentence? | Meaning | Best |

**Criticism:** depth has no independent measure, so the argument risks being circular.

## Retrieval cues

What did Godden and Baddeley’s divers show? :: Recall is better where the words were learned, on land or under water
`;

const FORGETTING_NOTE = `
## The forgetting curve

Ebbinghaus (1885) learned lists of nonsense syllables and measured ==savings==: how much less time it took to learn them again. Most of the loss comes early.

| Delay | Savings |
| --- | --- |
| 20 min | 58% |
| 1 hour | 44% |
| 1 day | 34% |
| 6 days | 25% |
| 31 days | 21% |

<!-- chart: bar -->

He was his only participant, but Murre and Dros (2015) found a very similar curve.

## Interference

What is proactive interference? :: Old learning disrupts new, like typing last year’s password

**Retroactive** interference is the reverse. Both are worst when the materials are similar.

## What helps

- **Testing:** recall beat rereading after a week, though not after five minutes (Roediger & Karpicke, 2006)
- **Spacing:** the same hours go further when spread out

> Ask on Thursday: how can decay be tested apart from interference?
`;

export const COGNITION_NOTES = [
  ATTENTION_NOTE,
  WORKING_MEMORY_NOTE,
  ENCODING_NOTE,
  FORGETTING_NOTE,
];
