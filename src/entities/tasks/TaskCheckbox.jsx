import { canCompleteTask } from '@parafa/domain/tasks';
import { Pressable, View } from 'react-native';

import { useToggleTask } from './useToggleTask';
import { Icon } from '../../components/Icon';
import { useCurrentUser } from '../users/useCurrentUser';

const FRAME_CLASS = 'z-10 -mr-3.5 w-[66px] items-center justify-center self-stretch';

/** A reader who may not complete the task sees its status without a control. */
export function TaskCheckbox({ task }) {
  const user = useCurrentUser();
  const toggleTask = useToggleTask();
  const isDone = task.status === 'done';
  const color = isDone ? 'success' : 'muted';

  if (!canCompleteTask(user, task)) {
    return (
      <View className={FRAME_CLASS}>
        <Icon name={isDone ? 'checkmark' : 'hourglass-outline'} size={22} color={color} />
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isDone}
      onPress={() => toggleTask(task)}
      className={`${FRAME_CLASS} active:opacity-50`}
    >
      <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={28} color={color} />
    </Pressable>
  );
}
