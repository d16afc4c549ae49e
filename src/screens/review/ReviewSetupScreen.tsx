import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import {
  ActionButton,
  IconAction,
  Page,
  Surface,
  TextField,
  AppText,
} from '../../components/common';
import { useForm, useRecord } from '../../hooks';
import { isSkillScored, type SkillEdit } from '../../rules';
import { dialogs } from '../../services';
import { appStore } from '../../store';
import { useLargeText } from '../../theme';
import {
  MAX_SKILLS,
  reviewTitleSchema,
  skillSchema,
  type Review,
  type ScreenProps,
} from '../../types';
import { nameKey, tidy } from '../../utils';

interface Draft {
  title: string;
  /** `key` follows a skill as it is renamed and moved. */
  skills: (SkillEdit & { key: number })[];
}

const draftSchema = v.object({
  title: reviewTitleSchema,
  skills: v.pipe(
    v.array(skillSchema),
    v.checkItems(
      (skill, at, all) => all.findIndex((one) => nameKey(one) === nameKey(skill)) === at,
      'That skill is already listed',
    ),
  ),
});

const tidied = ({ title, skills }: Draft): object => ({
  title: tidy(title),
  skills: skills.map(({ name }) => tidy(name)),
});

export function ReviewSetupScreen({ route }: ScreenProps<'ReviewSetup'>): ReactElement | null {
  const review = useRecord('reviews', route.params.reviewId);
  return review ? <ReviewSetup review={review} /> : null;
}

function ReviewSetup({ review }: { review: Review }): ReactElement {
  const isLarge = useLargeText();
  const start: Draft = {
    title: review.title,
    skills: review.skills.map((name, key) => ({ name, was: name, key })),
  };
  const form = useForm(start, draftSchema, tidied);
  const { skills } = form.draft;

  const add = (): void =>
    form.set({
      skills: [
        ...skills,
        { name: '', was: null, key: Math.max(...skills.map(({ key }) => key)) + 1 },
      ],
    });

  function shift(from: number, to: number): void {
    const next = [...skills];
    next.splice(to, 0, ...next.splice(from, 1));
    form.set({ skills: next });
  }

  async function remove({ key, name, was }: Draft['skills'][number]): Promise<void> {
    const question = {
      title: `Remove ${tidy(name) || was}?`,
      message: 'The scores given for it will be lost when you save.',
      yes: 'Remove',
    };
    if (was !== null && isSkillScored(review, was) && !(await dialogs.confirm(question))) return;
    form.set({ skills: skills.filter((skill) => skill.key !== key) });
  }

  function save(): void {
    if (!form.isDirty) return form.leave();
    const saved = form.submit((valid) =>
      appStore.editReview(
        review.id,
        valid.title,
        valid.skills.map((name, at) => ({ name, was: skills[at]!.was })),
      ),
    );
    if (saved) form.leave();
  }

  return (
    <Page title="Edit review" pinned={<ActionButton label="Save review" onPress={save} />}>
      <Surface>
        <TextField label="Title" autoCapitalize="sentences" {...form.field('title')} />
      </Surface>
      <Surface heading="Skills">
        <AppText kind="detail">
          From 1 to 12. A renamed skill keeps its scores and its progress.
        </AppText>
        {skills.map((skill, at) => {
          const called = skill.name || `skill ${at + 1}`;
          return (
            <View key={skill.key} style={styles.skill}>
              <View style={isLarge ? styles.nameAbove : styles.name}>
                <TextField
                  label={`Skill ${at + 1}`}
                  autoCapitalize="sentences"
                  autoFocus={skill.was === null}
                  value={skill.name}
                  onChangeText={(name) =>
                    form.set({
                      skills: skills.map((one) => (one === skill ? { ...one, name } : one)),
                    })
                  }
                  {...form.stateOf(`skills.${at}`)}
                />
              </View>
              <IconAction
                label={`Move ${called} up`}
                icon="arrow-up"
                disabled={at === 0}
                onPress={() => shift(at, at - 1)}
              />
              <IconAction
                label={`Move ${called} down`}
                icon="arrow-down"
                disabled={at === skills.length - 1}
                onPress={() => shift(at, at + 1)}
              />
              <IconAction
                label={`Remove ${called}`}
                icon="trash-can-outline"
                disabled={skills.length === 1}
                onPress={() => remove(skill)}
              />
            </View>
          );
        })}
        <ActionButton
          compact
          kind="outlined"
          label="Add skill"
          icon="plus"
          disabled={skills.length >= MAX_SKILLS}
          onPress={add}
        />
      </Surface>
    </Page>
  );
}

const styles = StyleSheet.create({
  skill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  name: { flex: 1 },
  nameAbove: { width: '100%' },
});
