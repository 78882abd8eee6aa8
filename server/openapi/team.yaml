paths:
  documents:
    get:
      operationId: listTeamDocuments
      summary: List the documents that direct reports registered in the last 14 days
      description: For approvers and admins. It lists only records that the signed-in user may read.
      tags: [Team activity]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: 'documents.yaml#/responses/DocumentPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  processes:
    get:
      operationId: listTeamProcesses
      summary: List the processes with a step that a direct report holds, or finished in the last 14 days
      description: For approvers and admins. It lists only records that the signed-in user may read.
      tags: [Team activity]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: 'workflow.yaml#/responses/ProcessPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  tasks:
    get:
      operationId: listTeamTasks
      summary: List the tasks that direct reports hold, or completed in the last 14 days
      description: For approvers and admins. It lists only records that the signed-in user may read.
      tags: [Team activity]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: 'tasks.yaml#/responses/TaskPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
